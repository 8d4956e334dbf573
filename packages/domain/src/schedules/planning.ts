import type { Site } from '../sites/schemas';
import { iterateRuns, type Run } from './recurrence';
import type { Schedule } from './schemas';
import { getAudience } from './task-draft';

/** The target of a schedule that goes to named members. Every other target is a site's id. */
export const MEMBERS_TARGET = 'members';

/** A schedule with the state that decides which of its runs are pending. */
export interface StoredSchedule extends Schedule {
  /** Runs at or before this instant predate the schedule or its latest edit, and are never made. */
  effectiveFrom: string;
  /** The local date of each target's latest run. Unlike an instant, it survives a change of time or zone. */
  lastRunDates: Record<string, string>;
}

interface PendingRuns {
  /** The latest pending run at or before `now`. Earlier ones are dropped. */
  dueRun: Run | null;
  nextRun: Run | null;
}

export interface TargetPlan extends PendingRuns {
  target: string;
}

function findLatest(dates: (string | undefined)[]): string | undefined {
  return dates
    .filter((date) => date !== undefined)
    .sort()
    .at(-1);
}

/** Named members may work at any site, so their runs and the sites' runs count against each other. */
export function getLastRunDate({ lastRunDates }: StoredSchedule, target: string): string | undefined {
  return findLatest(
    target === MEMBERS_TARGET ? Object.values(lastRunDates) : [lastRunDates[target], lastRunDates[MEMBERS_TARGET]],
  );
}

function listTargets(schedule: Schedule, sites: readonly Site[]): Pick<Site, 'id' | 'timezone'>[] {
  const audience = getAudience(schedule.taskDraft);
  if (audience.type === 'members') return [{ id: MEMBERS_TARGET, timezone: schedule.timezone }];
  const siteIds = new Set(audience.siteIds);
  return sites.filter(({ id }) => siteIds.has(id));
}

function findPendingRuns(runs: Iterable<Run>, now: string): PendingRuns {
  let dueRun: Run | null = null;
  for (const run of runs) {
    if (run.runAt > now) return { dueRun, nextRun: run };
    dueRun = run;
  }
  return { dueRun, nextRun: null };
}

/** Finds the pending runs of each target, in that target's time zone. */
export function planRuns(schedule: StoredSchedule, sites: readonly Site[], now: string): TargetPlan[] {
  // Time zone arithmetic is the cost here, and most sites of a chain share a zone.
  const cache = new Map<string, PendingRuns>();
  return listTargets(schedule, sites).map(({ id: target, timezone }) => {
    const bounds = { after: schedule.effectiveFrom, afterDate: getLastRunDate(schedule, target) };
    const cacheKey = [timezone, bounds.afterDate].join();
    const pendingRuns = cache.get(cacheKey) ?? findPendingRuns(iterateRuns({ ...schedule, timezone }, bounds), now);
    cache.set(cacheKey, pendingRuns);
    return { target, ...pendingRuns };
  });
}

export function listSortedInstants(runs: readonly (Run | null)[]): string[] {
  return runs.flatMap((run) => run?.runAt ?? []).sort();
}

/** Recomputes `nextRunAt`, which is at or before `now` if a run is due. */
export function refreshNextRun(schedule: StoredSchedule, sites: readonly Site[], now: string): StoredSchedule {
  const runs = planRuns(schedule, sites, now).map(({ dueRun, nextRun }) => dueRun ?? nextRun);
  return { ...schedule, nextRunAt: listSortedInstants(runs)[0] ?? null };
}
