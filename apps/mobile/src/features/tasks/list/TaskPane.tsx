import ClipboardPen from '@lucide/icons/icons/clipboard-pen';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import type { ReactNode } from 'react';
import { ListDetail, type ListSelection } from '../../../ui/ListDetail';
import { EmptyState } from '../../../ui/states';
import { getTaskHref, TaskDetail } from '../TaskScreen';
import { OpenTaskIdContext } from './open-task';
import type { TaskParty } from './own-tasks';
import { OwnTaskList } from './OwnTaskList';
import { ServerTaskList } from './ServerTaskList';

function TaskListDetail({ renderList }: { renderList: (onOpen: ListSelection['onOpen']) => ReactNode }): ReactNode {
  return (
    <ListDetail
      getDetailHref={getTaskHref}
      renderList={({ openId, onOpen }) => <OpenTaskIdContext value={openId}>{renderList(onOpen)}</OpenTaskIdContext>}
      renderDetail={(taskId) => <TaskDetail taskId={taskId} onBack={null} />}
      placeholder={
        <EmptyState icon={ClipboardPen} title="No task open" message="Choose a task from the list to see it here." />
      }
    />
  );
}

export function TaskPane({ party }: { party: TaskParty }): ReactNode {
  return <TaskListDetail renderList={(onOpen) => <OwnTaskList party={party} onOpen={onOpen} />} />;
}

export function ServerTaskPane({ filter }: { filter: TaskFilter }): ReactNode {
  return <TaskListDetail renderList={(onOpen) => <ServerTaskList fixedFilter={filter} onOpen={onOpen} />} />;
}
