import { getDatePart } from '@trm/domain/requests/date-ranges';
import {
  REQUEST_STATUSES,
  type ApprovalRequest,
  type RequestFilter,
  type RequestStatus,
} from '@trm/domain/requests/schemas';
import { createTextMatcher } from '@trm/domain/search';
import type { RecordTables } from '@trm/domain/sync/records';
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { capitalize } from 'es-toolkit';
import type { Option } from '../../../ui/choices';
import { getDayInterval, type DayRange } from '../../../ui/DayRangeFilter';

/** What the filter bar shows. */
export interface RequestChoices {
  status: RequestStatus | 'all';
  dates: DayRange;
  search: string;
}

export const UNFILTERED_CHOICES: RequestChoices = { status: 'all', dates: 'any', search: '' };

export const STATUS_OPTIONS: Option<RequestChoices['status']>[] = [
  { value: 'all', label: 'Any status' },
  ...REQUEST_STATUSES.map((status) => ({ value: status, label: capitalize(status) })),
];

/** Has a key only for each choice that narrows the list. */
export function toRequestFilter({ status, dates, search }: RequestChoices, now: string): RequestFilter {
  const interval = getDayInterval(dates, now);
  const addLocalOffset = (instant: string): string => formatRFC3339(instant, { fractionDigits: 3 });
  return {
    ...(status !== 'all' && { status: [status] }),
    ...(interval && { dateFrom: addLocalOffset(interval.from), dateTo: addLocalOffset(interval.to) }),
    ...(search.trim() !== '' && { search: search.trim() }),
  };
}

function matchesDates(
  { startDate, endDate, createdAt }: ApprovalRequest,
  { dateFrom, dateTo }: RequestFilter,
): boolean {
  const createdAtMs = Date.parse(createdAt);
  return (
    (!dateFrom || (endDate ? endDate >= getDatePart(dateFrom) : createdAtMs >= Date.parse(dateFrom))) &&
    (!dateTo || (startDate ? startDate <= getDatePart(dateTo) : createdAtMs <= Date.parse(dateTo)))
  );
}

/** Applies a filter from `toRequestFilter` to cached requests, as the server applies it to older ones. */
export function createRequestMatcher(
  filter: RequestFilter,
  tables: Pick<RecordTables, 'member' | 'requestType'>,
): (request: ApprovalRequest) => boolean {
  const matchesText = createTextMatcher(filter.search ?? '');
  const matchesSearch = ({ amount, typeId, requesterId, response }: ApprovalRequest): boolean =>
    !filter.search ||
    [
      amount,
      tables.requestType.get(typeId)?.name,
      tables.member.get(requesterId)?.name,
      ...Object.values(response.values),
    ].some((value) => typeof value === 'string' && matchesText(value));

  return (request) =>
    (!filter.status || filter.status.includes(request.status)) &&
    matchesDates(request, filter) &&
    matchesSearch(request);
}
