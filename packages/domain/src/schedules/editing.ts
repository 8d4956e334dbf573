import { ConflictError, parseInput } from '../errors';
import type { ActionContext } from '../history/events';
import type { Site } from '../sites/schemas';
import { refreshNextRun, type StoredSchedule } from './planning';
import { createScheduleSchema, type CreateScheduleInput, type UpdateScheduleInput } from './schemas';
import { findAvailableCreator, findPauseReason, hasDueRun, type Roster } from './status';
import { mergeTaskDraft } from './task-draft';

/** Builds a schedule whose first run is after `now`, even if its `startDate` is in the past. */
export function buildSchedule(
  input: CreateScheduleInput,
  sites: readonly Site[],
  { actor, now, createId }: ActionContext,
): StoredSchedule {
  const schedule = {
    ...input,
    id: input.id ?? createId(),
    orgId: actor.orgId,
    creatorId: actor.id,
    pauseReason: null,
    lastRunAt: null,
    nextRunAt: null,
    createdAt: now,
    effectiveFrom: now,
    lastRunDates: {},
  };
  return refreshNextRun(schedule, sites, now);
}

/** Whoever resumes a schedule whose creator is unavailable takes it over, so that somebody reviews its tasks. */
function resumeSchedule(schedule: StoredSchedule, context: ActionContext & Roster): StoredSchedule {
  const creatorId = findAvailableCreator(schedule, context)?.id ?? context.actor.id;
  const resumedSchedule = { ...schedule, creatorId, pauseReason: null };
  if (findPauseReason(resumedSchedule, context) !== null) {
    throw new ConflictError(
      'no-recipients',
      'Nobody on this schedule can be given tasks. Change who it goes to first.',
    );
  }
  return resumedSchedule;
}

export function applyScheduleChanges(
  previous: StoredSchedule,
  changes: UpdateScheduleInput,
  context: ActionContext & Roster,
): StoredSchedule {
  const { sites, now } = context;
  const taskDraft = mergeTaskDraft(previous.taskDraft, changes.taskDraft);
  const schedule = {
    ...previous,
    ...parseInput(createScheduleSchema, { ...previous, ...changes, taskDraft }),
    // An edit applies from now on, but does not cancel the catch-up for a run that was already missed.
    effectiveFrom: hasDueRun(previous, now) ? previous.effectiveFrom : now,
  };
  const isResumed = previous.paused && !schedule.paused;
  return refreshNextRun(isResumed ? resumeSchedule(schedule, context) : schedule, sites, now);
}
