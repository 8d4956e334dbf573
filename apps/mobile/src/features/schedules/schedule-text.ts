import type { Recurrence } from '@trm/domain/schedules/schemas';
import { describeRunDays } from '@trm/domain/schedules/summary';
import type { Audience } from '@trm/domain/sites/audience';
import { parseISO } from 'date-fns/parseISO';
import { formatCount, formatInstant, formatTime } from '../../ui/locale';
import { useTable } from '../sync/records';

/** Formats `HH:mm` for the device's locale, on an arbitrary day that has no clock change. */
export function formatClockTime(time: string): string {
  return formatTime(parseISO(`2020-01-01T${time}`));
}

/** Such as "Every Monday at 09:00". */
export function describeRecurrence(recurrence: Recurrence): string {
  return `${describeRunDays(recurrence)} at ${formatClockTime(recurrence.time)}`;
}

/** Says "your time" if the device's clock will not show the schedule's `time` at `runAt`. */
export function describeNextRun(runAt: string, time: string, now: string): string {
  const isSameTime = formatTime(new Date(runAt)) === formatClockTime(time);
  return `Next: ${formatInstant(runAt, now)}${isSameTime ? '' : ' your time'}`;
}

export function formatTimeZone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

/** Such as "Ana, Ben" or, above `maxNameCount`, "Site leads at 40 sites". */
export function useAudienceText(audience: Audience, maxNameCount: number): string {
  const members = useTable('member');
  const sites = useTable('site');
  const summariseNames = (ids: string[], records: ReadonlyMap<string, { name: string }>, countText: string): string =>
    ids.length > maxNameCount ? countText : ids.flatMap((id) => records.get(id)?.name ?? []).join(', ');

  if (audience.type === 'members') {
    return summariseNames(audience.memberIds, members, formatCount(audience.memberIds.length, 'person', 'people'));
  }
  const siteNames = summariseNames(audience.siteIds, sites, formatCount(audience.siteIds.length, 'site'));
  return `${audience.type === 'site_leads' ? 'Site leads' : 'Everyone'} at ${siteNames}`;
}
