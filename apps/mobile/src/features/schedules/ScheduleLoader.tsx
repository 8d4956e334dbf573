import { ProblemError } from '@trm/domain/errors';
import type { Schedule } from '@trm/domain/schedules/schemas';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ErrorState, LoadingState } from '../../ui/states';
import { useSchedule } from './schedule-data';

interface ScheduleLoaderProps {
  scheduleId: string;
  onBack?: (() => void) | null;
  children: (schedule: Schedule) => ReactNode;
}

/** Renders `children` once the schedule has loaded. A failed refetch keeps them, unless the schedule is gone. */
export function ScheduleLoader({ scheduleId, onBack, children }: ScheduleLoaderProps): ReactNode {
  const { data: schedule, error, refetch } = useSchedule(scheduleId);
  const isNotFound = error instanceof ProblemError && error.status === 404;
  if (schedule && !isNotFound) return children(schedule);
  return (
    <Screen title="Schedule" layout="fill" onBack={onBack}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
