import type { RecordKind } from '@trm/domain/sync/records';
import type { ColumnType } from 'kysely';

/** A JSON column: read as `Value`, written as the result of `JSON.stringify`. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;

/** The tables of the write path. Each feature adds its own in its `tables.ts`, by declaration merging. */
export interface Tables {
  organisationVersions: { orgId: string; version: number; changedAt: string };
  changes: { orgId: string; version: number; scope: string; kind: RecordKind; recordId: string; changedAt: string };
  receipts: {
    orgId: string;
    memberId: string;
    key: string;
    fingerprint: Buffer;
    outcome: ColumnType<unknown, never, string>;
    version: ColumnType<number, never, number>;
    createdAt: string;
  };
}
