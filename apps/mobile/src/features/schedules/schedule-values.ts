import { parseInput } from '@trm/domain/errors';
import {
  DEFAULT_DUE_OFFSET_MINUTES,
  RECURRENCE_KEYS,
  recurrenceInputSchema,
  scheduleSchema,
  type Recurrence,
  type Schedule,
} from '@trm/domain/schedules/schemas';
import { getSoleAssigneeId } from '@trm/domain/schedules/task-draft';
import { audienceSchema, type Audience } from '@trm/domain/sites/audience';
import { taskContentSchema, type TaskContent } from '@trm/domain/tasks/schemas';
import { pick } from 'es-toolkit';
import { toCalendarDate } from '../../ui/locale';

export interface TimingValues extends Recurrence {
  /** Null while the typed amount is not a number. */
  dueOffsetMinutes: number | null;
}

/** A schedule as its form holds it: flat, so that each error's path is the name of its field. */
export interface ScheduleValues extends TimingValues, TaskContent {
  audience: Audience;
}

const scheduleValuesSchema = recurrenceInputSchema.safeExtend({
  ...taskContentSchema.shape,
  audience: audienceSchema,
  dueOffsetMinutes: scheduleSchema.shape.dueOffsetMinutes,
});

export function createInitialTiming(timezone: string): TimingValues {
  return {
    frequency: 'daily',
    weekdays: [],
    monthDay: 1,
    time: '09:00',
    timezone,
    startDate: toCalendarDate(new Date()),
    endDate: null,
    dueOffsetMinutes: DEFAULT_DUE_OFFSET_MINUTES,
  };
}

/** Validates `values` and returns the body that creates or updates the schedule. */
export function parseScheduleValues(
  values: ScheduleValues,
): Recurrence & Pick<Schedule, 'taskDraft' | 'dueOffsetMinutes'> {
  const { audience, ...input } = parseInput(scheduleValuesSchema, values);
  const assigneeId = getSoleAssigneeId(audience);
  return {
    ...pick(input, [...RECURRENCE_KEYS, 'dueOffsetMinutes']),
    weekdays: input.frequency === 'weekly' ? input.weekdays : [],
    monthDay: input.frequency === 'monthly' ? input.monthDay : null,
    taskDraft: { ...taskContentSchema.parse(input), assigneeId, audience: assigneeId === null ? audience : null },
  };
}
