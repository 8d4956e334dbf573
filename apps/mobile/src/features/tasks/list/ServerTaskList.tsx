import ClipboardList from '@lucide/icons/icons/clipboard-list';
import CloudOff from '@lucide/icons/icons/cloud-off';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { formatCount } from '../../../ui/locale';
import { useNow } from '../../../ui/now';
import { EmptyState } from '../../../ui/states';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import { useIsOffline } from '../../sync/client';
import { usePermission } from '../../sync/records';
import { toTaskFilter, type FilterChoices } from './filters';
import { NoMatches } from './NoMatches';
import { buildListItems, toTaskRow } from './sections';
import { useServerTasks } from './server-tasks';
import { TaskList } from './TaskList';

const UNFILTERED_CHOICES: FilterChoices = { status: 'all', due: 'any', search: '' };

function NoTasks(): ReactNode {
  return useIsOffline() ? (
    <EmptyState icon={CloudOff} title="Nothing saved here" message="Connect to see the tasks in this list." />
  ) : (
    <EmptyState icon={ClipboardList} title="No tasks" message="This list holds no task that you can see." />
  );
}

interface ServerTaskListProps {
  fixedFilter: TaskFilter;
  onOpen: (taskId: string) => void;
}

/** Anybody's tasks that match `fixedFilter`. The filter bar narrows them further. */
export function ServerTaskList({ fixedFilter, onOpen }: ServerTaskListProps): ReactNode {
  const now = useNow();
  const canReview = usePermission('reviewTasks');
  const [choices, setChoices] = useState(
    fixedFilter.search ? { ...UNFILTERED_CHOICES, search: fixedFilter.search } : UNFILTERED_CHOICES,
  );
  const search = useDebouncedValue(choices.search.trim()) || undefined;
  const filter = useMemo(
    () => ({ ...toTaskFilter(choices, now), ...fixedFilter, search }),
    [choices, now, fixedFilter, search],
  );
  const { tasks, serverList, isPaged, totalCount } = useServerTasks(filter);
  // Under headings, each further page would insert rows above the scroll position.
  const buildItems = useCallback(
    () => (isPaged ? tasks.map(toTaskRow) : buildListItems(tasks, 'creatorId', now)),
    [tasks, isPaged, now],
  );

  return (
    <TaskList
      onOpen={onOpen}
      tasks={tasks}
      buildItems={buildItems}
      serverList={serverList}
      filterControls={{ choices, fixedFilter, onChange: setChoices }}
      rowVariant={fixedFilter.groupId ? 'copy' : 'full'}
      hasBulkActions={canReview}
      countText={totalCount === undefined ? undefined : formatCount(totalCount, 'task')}
      emptyState={
        choices === UNFILTERED_CHOICES ? <NoTasks /> : <NoMatches onClear={() => setChoices(UNFILTERED_CHOICES)} />
      }
    />
  );
}
