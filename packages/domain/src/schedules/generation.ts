import { addMilliseconds, MINUTE_MS } from '../durations';
import type { ActionContext } from '../history/events';
import { resolveAudience, type Recipient } from '../sites/audience';
import { buildTask } from '../tasks/create';
import type { Task } from '../tasks/schemas';
import { listSortedInstants, MEMBERS_TARGET, planRuns, type StoredSchedule } from './planning';
import type { Run } from './recurrence';
import type { Schedule } from './schemas';
import { findAvailableCreator, type Roster } from './status';
import { getAudience, isSentToMany } from './task-draft';

export interface GenerationContext extends Roster, Omit<ActionContext, 'actor'> {
  /** The newest version of each template, by template id. */
  templateVersions: ReadonlyMap<string, number>;
  /** Returns the same UUID for the same `key`. */
  deriveId: (key: string) => string;
}

export interface GenerationResult {
  schedule: StoredSchedule;
  tasks: Task[];
}

/** A catch-up task is never created overdue: its offset then counts from `now`. */
function getDueAt({ dueOffsetMinutes }: Schedule, { runAt }: Run, now: string): string {
  const offsetMs = dueOffsetMinutes * MINUTE_MS;
  const dueAt = addMilliseconds(runAt, offsetMs);
  return dueAt > now ? dueAt : addMilliseconds(now, offsetMs);
}

function buildScheduledTask(
  schedule: Schedule,
  run: Run,
  { member, site }: Recipient,
  context: GenerationContext & ActionContext,
): Task {
  const { id: scheduleId, taskDraft } = schedule;
  const { deriveId, templateVersions, now } = context;
  const version = taskDraft.templateId === null ? undefined : templateVersions.get(taskDraft.templateId);
  const isGroup = isSentToMany(getAudience(taskDraft));
  return buildTask(
    {
      ...taskDraft,
      // Derived from the run, so that the primary key refuses a duplicate.
      id: deriveId([scheduleId, run.runAt, run.date, site?.id, member.id].join('_')),
      assigneeId: member.id,
      siteId: site?.id,
      dueAt: getDueAt(schedule, run, now),
    },
    {
      ...context,
      assignee: member,
      // Archiving a template stops new uses of it, not the schedules that already have it.
      template: version === undefined ? undefined : { version, archived: false },
      origin: { scheduleId, groupId: isGroup ? deriveId(`${scheduleId}_${run.date}`) : null },
    },
  );
}

/** Builds the tasks of every due run of `schedule`, and advances it past them. It must have no pause reason. */
export function generateDueTasks(schedule: StoredSchedule, context: GenerationContext): GenerationResult {
  const actor = findAvailableCreator(schedule, context);
  if (!actor) throw new Error(`Schedule ${schedule.id} has an unavailable creatorId ${schedule.creatorId}`);

  const plans = planRuns(schedule, context.sites, context.now);
  const dueRuns = new Map(plans.flatMap(({ target, dueRun }) => (dueRun ? [[target, dueRun] as const] : [])));
  const recipients = resolveAudience(getAudience(schedule.taskDraft), context.members, context.sites);
  const tasks = recipients.flatMap((recipient) => {
    const run = dueRuns.get(recipient.site?.id ?? MEMBERS_TARGET);
    return run ? buildScheduledTask(schedule, run, recipient, { ...context, actor }) : [];
  });

  const lastRunDates = { ...schedule.lastRunDates };
  for (const [target, { date }] of dueRuns) lastRunDates[target] = date;
  const lastRunAt = listSortedInstants([...dueRuns.values()]).at(-1) ?? schedule.lastRunAt;
  const nextRunAt = listSortedInstants(plans.map(({ nextRun }) => nextRun))[0] ?? null;
  return { schedule: { ...schedule, lastRunDates, lastRunAt, nextRunAt }, tasks };
}
