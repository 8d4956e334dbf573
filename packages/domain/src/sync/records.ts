import { z } from 'zod';
import { DAY_MS } from '../durations';
import { templateSchema, templateVersionSchema } from '../forms/schemas';
import { memberSchema } from '../members/schemas';
import { notificationSchema } from '../notifications/schemas';
import { organisationSchema } from '../organisations/schemas';
import { absenceSchema } from '../requests/leave';
import { requestTypeSchema } from '../requests/request-types';
import { requestSchema } from '../requests/schemas';
import { siteSchema } from '../sites/schemas';
import { taskSchema } from '../tasks/schemas';

/** How long finished records stay in a device's cache. Older ones page from the server. */
export const CACHE_RETENTION_MS = 30 * DAY_MS;

/** The record kinds that the change feed replicates to devices. */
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
};

export const recordKindSchema = z.object(recordSchemas).keyof();
export const RECORD_KINDS = recordKindSchema.options;

export type RecordKind = keyof typeof recordSchemas;
export type RecordsByKind = { [Kind in RecordKind]: z.infer<(typeof recordSchemas)[Kind]> };
export type SyncedRecord = RecordsByKind[RecordKind];

/** One table of records per kind, each keyed by record id. */
export type RecordTables = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordsByKind[Kind]> };
