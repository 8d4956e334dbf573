import type { Recurrence } from '@trm/domain/schedules/schemas';
import { describeRunDays } from '@trm/domain/schedules/summary';
import type { Audience } from '@trm/domain/sites/audience';
import { parseISO } from 'date-fns/parseISO';
import { formatCount, formatTime } from '../../ui/locale';
import { useTable } from '../sync/records';

const MAX_LISTED_NAMES = 3;

/** Formats `HH:mm` for the device's locale, on an arbitrary day that has no clock change. */
export function formatClockTime(time: string): string {
  return formatTime(parseISO(`2020-01-01T${time}`));
}

/** Such as "Every Monday at 09:00". */
export function describeRecurrence(recurrence: Recurrence): string {
  return `${describeRunDays(recurrence)} at ${formatClockTime(recurrence.time)}`;
}

export function formatTimeZone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

function summariseNames(ids: readonly string[], records: ReadonlyMap<string, { name: string }>, count: string): string {
  return ids.length > MAX_LISTED_NAMES ? count : ids.flatMap((id) => records.get(id)?.name ?? []).join(', ');
}

/** Such as "Ana, Ben" or "Site leads at 40 sites". */
export function useAudienceText(audience: Audience): string {
  const members = useTable('member');
  const sites = useTable('site');
  if (audience.type === 'members') {
    return summariseNames(audience.memberIds, members, formatCount(audience.memberIds.length, 'person', 'people'));
  }
  const siteNames = summariseNames(audience.siteIds, sites, formatCount(audience.siteIds.length, 'site'));
  return `${audience.type === 'site_leads' ? 'Site leads' : 'Everyone'} at ${siteNames}`;
}
