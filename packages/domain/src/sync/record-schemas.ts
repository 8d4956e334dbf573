import type { z } from 'zod';
import { templateSchema, templateVersionSchema } from '../forms/schemas';
import { memberSchema } from '../members/schemas';
import { notificationSchema } from '../notifications/schemas';
import { organisationSchema } from '../organisations/schemas';
import { absenceSchema } from '../requests/leave';
import { requestTypeSchema } from '../requests/request-types';
import { requestSchema } from '../requests/schemas';
import { siteSchema } from '../sites/schemas';
import { taskSchema } from '../tasks/schemas';
import type { RecordKind } from './records';

/** Apart from `RECORD_KINDS`, so that a device can open its cache without constructing every schema. */
export const recordSchemas = {
  organisation: organisationSchema,
  member: memberSchema,
  site: siteSchema,
  template: templateSchema,
  templateVersion: templateVersionSchema,
  task: taskSchema,
  requestType: requestTypeSchema,
  request: requestSchema,
  absence: absenceSchema,
  notification: notificationSchema,
} satisfies Record<RecordKind, z.ZodType>;
