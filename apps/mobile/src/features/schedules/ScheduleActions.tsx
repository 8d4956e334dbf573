import { scheduleSchema, type Schedule } from '@trm/domain/schedules/schemas';
import { getScheduleStatus } from '@trm/domain/schedules/status';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FormError, useAction } from '../../ui/input-form';
import { ActionBar } from '../../ui/Screen';
import { useShowToast } from '../../ui/toast';
import { useIsOffline } from '../sync/client';
import { NeedsConnectionBanner } from '../sync/OnlineActionBar';
import { useOnlineWrite } from '../sync/server-data';
import { getSchedulePath } from './schedule-data';

export function ScheduleActions({ schedule, onDeleted }: { schedule: Schedule; onDeleted: () => void }): ReactNode {
  const writeOnline = useOnlineWrite();
  const isOffline = useIsOffline();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const path = getSchedulePath(schedule.id);
  const hasEnded = getScheduleStatus(schedule) === 'ended';
  const canResume = schedule.paused && !hasEnded;

  const pauseToggle = useAction(() =>
    writeOnline({ method: 'PATCH', path, body: { paused: !schedule.paused }, schema: scheduleSchema }),
  );
  const deleteSchedule = async (): Promise<void> => {
    await writeOnline({ method: 'DELETE', path, schema: scheduleSchema });
    showToast('Schedule deleted');
    onDeleted();
  };

  return (
    <ActionBar notice={isOffline ? <NeedsConnectionBanner /> : <FormError form={pauseToggle} />}>
      <Button variant="text" label="Delete" disabled={isOffline} onPress={() => setIsConfirming(true)} />
      {!hasEnded && (
        <Button
          variant={canResume ? 'primary' : 'secondary'}
          label={canResume ? 'Resume' : 'Pause'}
          loading={pauseToggle.isSubmitting}
          disabled={isOffline}
          onPress={pauseToggle.submit}
        />
      )}
      <Button
        variant={canResume ? 'secondary' : 'primary'}
        label="Edit"
        disabled={isOffline}
        onPress={() => router.push(`${path}/edit`)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this schedule?"
          message="It will make no more tasks. The tasks that it has already made stay."
          confirmLabel="Delete"
          onConfirm={deleteSchedule}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ActionBar>
  );
}
