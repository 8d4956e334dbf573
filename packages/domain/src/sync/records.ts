import { z } from 'zod';
import { DAY_MS } from '../durations';
import type { recordSchemas } from './record-schemas';

/** How long finished records stay in a device's cache. Older ones page from the server. */
export const CACHE_RETENTION_MS = 30 * DAY_MS;

/** The record kinds that the change feed replicates to devices, in the order of a snapshot. */
export const RECORD_KINDS = [
  'organisation',
  'member',
  'site',
  'template',
  'templateVersion',
  'task',
  'requestType',
  'request',
  'absence',
  'notification',
] as const;
export const recordKindSchema = z.enum(RECORD_KINDS);

export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordsByKind = { [Kind in RecordKind]: z.infer<(typeof recordSchemas)[Kind]> };
export type SyncedRecord = RecordsByKind[RecordKind];

/** One table of records per kind, each keyed by record id. */
export type RecordTables = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordsByKind[Kind]> };
