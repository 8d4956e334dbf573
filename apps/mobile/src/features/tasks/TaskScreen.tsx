import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../ui/layout';
import { goBack, Screen } from '../../ui/Screen';
import { ErrorState, LoadingState } from '../../ui/states';
import { usePinnedForm } from '../forms/use-pinned-form';
import { RefusalBanner, RefusedAnswers } from '../sync/delivery';
import { useActor } from '../sync/records';
import { useLoadedRecord } from '../sync/server-data';
import { CompleteTaskView } from './CompleteTaskView';
import { ReviewTaskView } from './ReviewTaskView';

export function getTaskHref(taskId: string): string {
  return `/tasks/${taskId}`;
}

export function TaskDetail({ taskId, onBack }: { taskId: string; onBack: (() => void) | null }): ReactNode {
  const actor = useActor();
  const loadedTask = useLoadedRecord('task', taskId, `/tasks/${encodeURIComponent(taskId)}`);
  const loadedForm = usePinnedForm(loadedTask.record);
  const task = loadedTask.record;
  const form = loadedForm.record;

  if (!task || !form) {
    const { error, retry } = task ? loadedForm : loadedTask;
    return (
      <Screen title="Task" onBack={onBack}>
        <RefusalBanner recordId={taskId} />
        <RefusedAnswers
          recordId={taskId}
          fallback={error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
        />
      </Screen>
    );
  }
  return (
    <View role="region" aria-label="Task" style={layoutStyles.fill}>
      {canPerformTaskAction(actor, task, 'submit') ? (
        <CompleteTaskView key={`${task.id}/${task.attempt}`} task={task} form={form} onBack={onBack} />
      ) : (
        <ReviewTaskView task={task} form={form} onBack={onBack} />
      )}
    </View>
  );
}

export function TaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskDetail taskId={id} onBack={goBack} />;
}
