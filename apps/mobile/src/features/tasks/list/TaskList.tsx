import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { xor } from 'es-toolkit';
import { use, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Button, FLOATING_BUTTON_CLEARANCE } from '../../../ui/Button';
import { ListHeading } from '../../../ui/list';
import { Text } from '../../../ui/Text';
import { VirtualList } from '../../../ui/VirtualList';
import { GroupRow } from '../../groups/GroupRow';
import type { ServerList } from '../../sync/server-data';
import { ServerListFooter } from '../../sync/ServerListFooter';
import { BulkActionBar } from './BulkActionBar';
import { OpenTaskIdContext } from './open-task';
import type { TaskListItem } from './sections';
import { TaskFilterBar, type FilterControls } from './TaskFilterBar';
import { TaskRow, type TaskRowProps, type TaskRowVariant } from './TaskRow';

interface TaskListProps {
  tasks: readonly TaskSummary[];
  /** Lays out `tasks`. Must be memoised, and must give each task its own row if `isSelecting`. */
  buildItems: (isSelecting: boolean) => TaskListItem[];
  /** The part of `tasks` that pages from the server. */
  serverList: ServerList<TaskSummary>;
  filterControls: FilterControls;
  rowVariant: TaskRowVariant;
  hasBulkActions: boolean;
  emptyState: ReactNode;
  countText?: string;
  floatingButton?: ReactNode;
  onOpen: (taskId: string) => void;
}

function ListedTaskRow(props: Omit<TaskRowProps, 'isOpen'>): ReactNode {
  return <TaskRow {...props} isOpen={use(OpenTaskIdContext) === props.task.id} />;
}

/** The filter bar, rows and bulk actions of every list of tasks. */
export function TaskList(props: TaskListProps): ReactNode {
  const { tasks, buildItems, serverList, countText, rowVariant, onOpen } = props;
  // Null unless several tasks are being selected.
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleChecked = useCallback(
    (taskId: string) => setCheckedIds((ids) => new Set(xor([...(ids ?? [])], [taskId]))),
    [],
  );
  const isSelecting = checkedIds !== null;
  const items = useMemo(() => buildItems(isSelecting), [buildItems, isSelecting]);
  const isEmpty = items.length === 0 && !serverList.isLoading && !serverList.error;

  const renderItem = useCallback(
    ({ item }: { item: TaskListItem }): ReactElement => {
      if (item.type === 'heading') {
        return <ListHeading title={item.id} count={item.count} isUrgent={item.id === 'Overdue'} />;
      }
      if (item.type === 'group') return <GroupRow groupId={item.id} copy={item.copy} />;
      return (
        <ListedTaskRow
          task={item.task}
          variant={rowVariant}
          isChecked={checkedIds?.has(item.id)}
          onPress={isSelecting ? toggleChecked : onOpen}
        />
      );
    },
    [rowVariant, checkedIds, isSelecting, toggleChecked, onOpen],
  );

  const selectButton = (
    <Button
      variant="text"
      label={isSelecting ? 'Done' : 'Select'}
      onPress={() => setCheckedIds(isSelecting ? null : new Set())}
    />
  );

  return (
    <>
      <TaskFilterBar {...props.filterControls} action={props.hasBulkActions && selectButton}>
        {isSelecting && (
          <Button variant="text" label="Select all" onPress={() => setCheckedIds(new Set(tasks.map(({ id }) => id)))} />
        )}
        {!isSelecting && countText !== undefined && (
          <Text variant="bodyMedium" tone="faint">
            {countText}
          </Text>
        )}
      </TaskFilterBar>

      {isEmpty ? (
        props.emptyState
      ) : (
        <VirtualList
          data={items}
          scrollKey={props.filterControls.choices}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
          onEndReached={serverList.loadMore}
          ListFooterComponent={<ServerListFooter list={serverList} />}
        />
      )}

      {isSelecting && (
        <BulkActionBar tasks={tasks.filter(({ id }) => checkedIds.has(id))} onDone={() => setCheckedIds(null)} />
      )}
      {!isSelecting && !isEmpty && props.floatingButton}
    </>
  );
}
