import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactNode } from 'react';
import { ListDetail } from '../../../ui/ListDetail';
import { EmptyState } from '../../../ui/states';
import { getTaskHref, TaskDetail } from '../TaskScreen';
import type { TaskParty } from './own-tasks';
import { TaskList } from './TaskList';

export function TaskPane({ party }: { party: TaskParty }): ReactNode {
  return (
    <ListDetail
      getDetailHref={getTaskHref}
      renderList={(selection) => <TaskList party={party} {...selection} />}
      renderDetail={(taskId) => <TaskDetail taskId={taskId} onBack={null} />}
      placeholder={
        <EmptyState icon={ClipboardPen} title="No task open" message="Choose a task from the list to see it here." />
      }
    />
  );
}
