import type { Absence } from '@trm/domain/requests/leave';
import type { RequestType } from '@trm/domain/requests/request-types';
import type { RequestSummary } from '@trm/domain/requests/schemas';

declare module '../db/tables' {
  interface Tables {
    requestTypes: RequestType;
    requests: RequestSummary;
    absences: Absence & { orgId: string };
  }
}
