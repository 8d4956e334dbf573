import type { TaskSummary } from '@trm/domain/tasks/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { layoutStyles } from '../../ui/layout';
import { goBack, Screen } from '../../ui/Screen';
import { ErrorState, LoadingState } from '../../ui/states';
import { usePinnedForm } from '../forms/use-pinned-form';
import { RefusalBanner, RefusedAnswers } from '../sync/delivery';
import { useLoadedRecord } from '../sync/server-data';
import { TaskView } from './TaskView';
import { UnsentDraft } from './UnsentDraft';
import { useRefusedTask } from './use-refused-task';

export function getTaskHref(taskId: string): string {
  return `/tasks/${taskId}`;
}

interface MissingTaskProps {
  taskId: string;
  /** The task that was shown last. It is this one if this one has left the cache, as on reassignment. */
  lastShownTask: TaskSummary | undefined;
  error: Error | null;
  retry: () => void;
}

function MissingTask({ taskId, lastShownTask, error, retry }: MissingTaskProps): ReactNode {
  if (useRefusedTask(taskId)) {
    return (
      <Button
        variant="primary"
        label="Edit and save again"
        onPress={() => router.push(`/tasks/new?refusedId=${taskId}`)}
      />
    );
  }
  if (!error) return <LoadingState />;
  return (
    <>
      <ErrorState error={error} onRetry={retry} />
      {lastShownTask?.id === taskId && <UnsentDraft task={lastShownTask} />}
    </>
  );
}

/** Needs no `key`: it can go from one task to the next. */
export function TaskDetail({ taskId, onBack }: { taskId: string; onBack: (() => void) | null }): ReactNode {
  const loadedTask = useLoadedRecord('task', taskId, `/tasks/${encodeURIComponent(taskId)}`);
  const loadedForm = usePinnedForm(loadedTask.record);
  const task = loadedTask.record;
  const form = loadedForm.record;
  const [lastShownTask, setLastShownTask] = useState(task);
  if (task && task !== lastShownTask) setLastShownTask(task);

  if (!task || !form) {
    const { error, retry } = task ? loadedForm : loadedTask;
    return (
      <Screen title="Task" onBack={onBack}>
        <RefusalBanner recordId={taskId} />
        <RefusedAnswers
          recordId={taskId}
          fallback={<MissingTask taskId={taskId} lastShownTask={lastShownTask} error={error} retry={retry} />}
        />
      </Screen>
    );
  }
  return (
    <View role="region" aria-label="Task" style={layoutStyles.fill}>
      <TaskView task={task} form={form} onBack={onBack} />
    </View>
  );
}

export function TaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskDetail taskId={id} onBack={goBack} />;
}
