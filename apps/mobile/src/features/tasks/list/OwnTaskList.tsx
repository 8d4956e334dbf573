import ClipboardCheck from '@lucide/icons/icons/clipboard-check';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Plus from '@lucide/icons/icons/plus';
import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FloatingButton } from '../../../ui/Button';
import { useNow } from '../../../ui/now';
import { EmptyState } from '../../../ui/states';
import { toCollapsedRow } from '../../groups/collapsing';
import { usePermission, useTable } from '../../sync/records';
import { DEFAULT_CHOICES, toTaskFilter, type FilterChoices } from './filters';
import { NoMatches } from './NoMatches';
import { ownTasksAtoms, useFilteredTasks, type TaskParty } from './own-tasks';
import { buildListItems } from './sections';
import { TaskList } from './TaskList';

const NEW_TASK_ACTION = { label: 'New task', icon: Plus, onPress: () => router.push('/tasks/new') };

function NoTasks({ party }: { party: TaskParty }): ReactNode {
  const hasFinishedTasks = useAtomValue(ownTasksAtoms[party]).length > 0;
  const action = usePermission('createTasks') ? NEW_TASK_ACTION : undefined;
  if (hasFinishedTasks) {
    return (
      <EmptyState
        icon={ClipboardCheck}
        title="All done"
        message="Change the status filter to see finished tasks."
        action={action}
      />
    );
  }
  const message =
    party === 'creatorId' ? 'Tasks that you hand out appear here.' : 'Tasks that you are given appear here.';
  return <EmptyState icon={ClipboardList} title="No tasks yet" message={message} action={action} />;
}

/** Whether `choices` single out some copies of a task sent to many, which one shared row would hide. */
function selectsCopies({ status, siteId }: FilterChoices): boolean {
  return siteId !== undefined || (status !== 'unfinished' && status !== 'all');
}

interface OwnTaskListProps {
  party: TaskParty;
  onOpen: (taskId: string) => void;
}

/** The tasks that the member was given or handed out, from the cache. */
export const OwnTaskList = memo(function OwnTaskList({ party, onOpen }: OwnTaskListProps): ReactNode {
  const now = useNow();
  const members = useTable('member');
  const canCreate = usePermission('createTasks');
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const { status, due, siteId } = choices;
  // Deferred, so that a typed letter shows before the list is filtered.
  const search = useDeferredValue(choices.search);
  const filter = useMemo(() => toTaskFilter({ status, due, siteId, search }, now), [status, due, siteId, search, now]);
  const { tasks, olderTasks } = useFilteredTasks(party, filter);

  const isCreatorList = party === 'creatorId';
  const collapsesGroups = isCreatorList && !selectsCopies(choices);
  const buildItems = useCallback(
    (isSelecting: boolean) =>
      collapsesGroups && !isSelecting
        ? buildListItems(tasks, party, now, (task: TaskSummary) => toCollapsedRow(task, members.get(task.assigneeId)))
        : buildListItems(tasks, party, now),
    [tasks, party, now, members, collapsesGroups],
  );

  return (
    <TaskList
      onOpen={onOpen}
      tasks={tasks}
      buildItems={buildItems}
      serverList={olderTasks}
      filterControls={{ choices, onChange: setChoices }}
      rowVariant={isCreatorList ? 'full' : 'own'}
      hasBulkActions={isCreatorList}
      emptyState={
        choices === DEFAULT_CHOICES && search === '' ? (
          <NoTasks party={party} />
        ) : (
          <NoMatches onClear={() => setChoices(DEFAULT_CHOICES)} />
        )
      }
      floatingButton={canCreate && <FloatingButton {...NEW_TASK_ACTION} />}
    />
  );
});
