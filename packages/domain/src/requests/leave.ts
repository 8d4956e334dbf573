import { z } from 'zod';
import { ConflictError } from '../errors';
import { calendarDateSchema, idSchema } from '../primitives';
import { describeDateRange, getDateRange, hasOverlap, type DateRange } from './date-ranges';
import type { RequestStatus, RequestSummary } from './schemas';

/** Approved leave as colleagues see it. It holds no reason and no reference to its request. */
export const absenceSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});
export type Absence = z.infer<typeof absenceSchema>;

export const leaveImpactSchema = z.object({
  dueTaskCount: z.int().describe('The requester’s unsubmitted tasks that fall due on the request’s dates'),
});
export type LeaveImpact = z.infer<typeof leaveImpactSchema>;

const BLOCKING_STATUSES: readonly RequestStatus[] = ['pending', 'approved'];

/** Refuses leave on `range` if one of the requester's `ownRequests` is pending or approved leave on any of its days. */
export function assertNoOverlappingLeave(range: DateRange, ownRequests: readonly RequestSummary[]): void {
  for (const request of ownRequests) {
    const otherRange = getDateRange(request);
    if (request.isLeave && BLOCKING_STATUSES.includes(request.status) && otherRange && hasOverlap(range, otherRange)) {
      throw new ConflictError(
        'overlapping-leave',
        `These dates overlap your ${request.status} leave request for ${describeDateRange(otherRange)}.`,
      );
    }
  }
}
