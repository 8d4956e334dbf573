import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Button, FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../ui/Button';
import { DayRangeFilter } from '../../../ui/DayRangeFilter';
import { FilterBar } from '../../../ui/FilterBar';
import { ListHeading } from '../../../ui/list';
import type { ListSelection } from '../../../ui/ListDetail';
import { useNow } from '../../../ui/now';
import { FilterSelect } from '../../../ui/SelectField';
import { EmptyState } from '../../../ui/states';
import { usePermission } from '../../sync/records';
import { ServerListFooter } from '../../sync/ServerListFooter';
import { BulkActionBar } from './BulkActionBar';
import { DEFAULT_CHOICES, STATUS_OPTIONS, toTaskFilter } from './filters';
import { ownTasksAtoms, useFilteredTasks, type TaskParty } from './own-tasks';
import { buildListItems, type TaskListItem } from './sections';
import { TaskRow } from './TaskRow';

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

export function TaskList({ party, openId, onOpen }: ListSelection & { party: TaskParty }): ReactNode {
  const now = useNow();
  const canCreate = usePermission('createTasks');
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  // Null unless several tasks are being selected.
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const toggleChecked = useCallback((taskId: string) => setCheckedIds((ids) => xor(ids ?? [], [taskId])), []);

  const filter = useMemo(() => toTaskFilter(choices, now), [choices, now]);
  const { tasks, olderTasks } = useFilteredTasks(party, filter);
  const items = useMemo(() => buildListItems(tasks, party, now), [tasks, party, now]);
  const isEmpty = items.length === 0 && !olderTasks.isLoading && !olderTasks.error;
  const isCreatorList = party === 'creatorId';

  const renderItem = ({ item }: { item: TaskListItem }): ReactElement =>
    item.type === 'heading' ? (
      <ListHeading title={item.id} count={item.count} isUrgent={item.id === 'Overdue'} />
    ) : (
      <TaskRow
        task={item.task}
        showsAssignee={isCreatorList}
        isOpen={item.id === openId}
        isChecked={checkedIds?.includes(item.id)}
        onPress={checkedIds ? toggleChecked : onOpen}
      />
    );

  return (
    <>
      <FilterBar
        searchLabel="Search tasks"
        search={choices.search}
        onSearch={(search) => setChoices({ ...choices, search })}
        action={
          isCreatorList && (
            <Button
              variant="text"
              label={checkedIds ? 'Done' : 'Select'}
              onPress={() => setCheckedIds(checkedIds ? null : [])}
            />
          )
        }
      >
        <FilterSelect
          label="Status"
          options={STATUS_OPTIONS}
          value={choices.status}
          onChange={(status) => setChoices({ ...choices, status })}
        />
        <DayRangeFilter label="Due date" value={choices.due} onChange={(due) => setChoices({ ...choices, due })} />
        {checkedIds && (
          <Button variant="text" label="Select all" onPress={() => setCheckedIds(tasks.map(({ id }) => id))} />
        )}
      </FilterBar>

      {isEmpty && choices === DEFAULT_CHOICES && <NoTasks party={party} />}
      {isEmpty && choices !== DEFAULT_CHOICES && (
        <EmptyState
          icon={Search}
          title="No tasks match"
          message="Try another word, status or date."
          action={{ label: 'Clear filters', onPress: () => setChoices(DEFAULT_CHOICES) }}
        />
      )}
      {!isEmpty && (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
          onEndReached={olderTasks.loadMore}
          ListFooterComponent={<ServerListFooter list={olderTasks} />}
        />
      )}

      {checkedIds && (
        <BulkActionBar tasks={tasks.filter(({ id }) => checkedIds.includes(id))} onDone={() => setCheckedIds(null)} />
      )}
      {!checkedIds && !isEmpty && canCreate && <FloatingButton {...NEW_TASK_ACTION} />}
    </>
  );
}
