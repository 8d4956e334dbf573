import { taskFilterSchema, type TaskFilter } from '@trm/domain/tasks/schemas';
import { isUndefined, mapValues, omitBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../../ui/Screen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { ServerTaskPane } from './TaskPane';

export function openTaskList(title: string, filter: TaskFilter): void {
  router.push({ pathname: '/tasks', params: { ...mapValues(omitBy(filter, isUndefined), String), title } });
}

/** `/tasks`, which takes the parameters of `taskFilterSchema` and a `title`. */
export function TasksScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ title?: string }>();
  const filter = taskFilterSchema.safeParse(parameters).data;
  if (!filter) return <NotFoundScreen />;
  return (
    <Screen title={parameters.title ?? 'All tasks'} layout="fill">
      <ServerTaskPane filter={filter} />
    </Screen>
  );
}
