import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Table from '@lucide/icons/icons/table';
import { MAX_PAGE_SIZE } from '@trm/domain/pagination';
import type { Schedule } from '@trm/domain/schedules/schemas';
import { taskSummarySchema } from '@trm/domain/tasks/schemas';
import { uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GroupRow } from '../groups/GroupRow';
import { useServerList } from '../sync/server-data';
import { ServerListFooter } from '../sync/ServerListFooter';
import { TaskRow } from '../tasks/list/TaskRow';
import { getTaskHref } from '../tasks/TaskScreen';

const ROW_COUNT = 5;

function openTask(taskId: string): void {
  router.push(getTaskHref(taskId));
}

/** One row for each of the latest runs: its task, or its progress if it went to many people. */
export function LatestTasks({ schedule }: { schedule: Schedule }): ReactNode {
  const params = { scheduleId: schedule.id, title: schedule.taskDraft.title };
  const tasks = useServerList({
    path: '/tasks',
    query: { scheduleId: schedule.id, order: 'desc', limit: schedule.taskDraft.audience ? MAX_PAGE_SIZE : ROW_COUNT },
    schema: taskSummarySchema,
  });
  if (tasks.items.length === 0) {
    return (
      <Section title="Latest tasks">
        <ServerListFooter list={tasks} />
        {!tasks.isLoading && !tasks.error && <Text tone="faint">This schedule has not made a task yet.</Text>}
      </Section>
    );
  }
  const runTasks = uniqBy(tasks.items, ({ groupId, id }) => groupId ?? id).slice(0, ROW_COUNT);
  return (
    <Section title="Latest tasks">
      <View role="group" aria-label="Latest tasks">
        {runTasks.map((task) =>
          task.groupId === null ? (
            <TaskRow key={task.id} task={task} variant="copy" isOpen={false} onPress={openTask} />
          ) : (
            <GroupRow key={task.groupId} groupId={task.groupId} copy={task} />
          ),
        )}
      </View>
      <Row wrap>
        <Button label="All tasks" icon={ClipboardList} onPress={() => router.push({ pathname: '/tasks', params })} />
        <Button label="Results" icon={Table} onPress={() => router.push({ pathname: '/results', params })} />
      </Row>
    </Section>
  );
}
