import type { Schedule } from '@trm/domain/schedules/schemas';
import { getScheduleStatus, listUnreachedNames, PAUSE_REASON_MESSAGES } from '@trm/domain/schedules/status';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { useTable } from '../sync/records';

const PAUSED_MESSAGE = 'No tasks are made while paused. If a run is missed, resuming makes the latest one only.';

/** Says why the schedule makes no tasks, or who is left out of them. */
export function ScheduleNotice({ schedule }: { schedule: Schedule }): ReactNode {
  const members = useTable('member');
  const sites = useTable('site');
  if (getScheduleStatus(schedule) === 'ended') return null;
  if (schedule.pauseReason !== null) {
    return <Banner tone="danger" message={PAUSE_REASON_MESSAGES[schedule.pauseReason]} />;
  }
  if (schedule.paused) return <Banner tone="neutral" message={PAUSED_MESSAGE} />;

  const names = listUnreachedNames(schedule, { members: [...members.values()], sites: [...sites.values()] });
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`No task will go to ${names.join(', ')}`}
      message="A task needs an active member with the assignee role."
    />
  );
}
