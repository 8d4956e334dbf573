import type { Mapping } from '@trm/domain/imports/mapping';
import type { PlannedTask, RowErrorCode, SourceRow } from '@trm/domain/imports/schemas';
import type { JsonColumn } from '../db/tables';

export interface PendingRow extends SourceRow {
  plannedTask: PlannedTask;
}

declare module '../db/tables' {
  interface Tables {
    columnMappings: { orgId: string; id: string; name: string; mapping: JsonColumn<Mapping>; updatedAt: string };
    importBatches: {
      orgId: string;
      id: string;
      creatorId: string;
      fileName: string;
      mappingId: string | null;
      headers: JsonColumn<string[]>;
      /** A hash of the headers and the mapping, to detect an id reused for a different import. */
      fingerprint: string;
      createdAt: string;
    };
    importChunks: {
      orgId: string;
      batchId: string;
      firstRow: number;
      /** One for each of `rows`, so that counting does not have to parse those. */
      assigneeIds: string[];
      rows: JsonColumn<PendingRow[]>;
    };
    importRows: {
      orgId: string;
      batchId: string;
      /** The row number that a spreadsheet program shows. */
      row: number;
      cells: JsonColumn<string[]>;
      /** A hash of a generated row's cells, to recognise it in a later import. */
      fingerprint: string | null;
      taskId: string | null;
      errorCode: RowErrorCode | null;
      errorReason: string | null;
    };
  }
}
