import { sql, type RawBuilder } from 'kysely';
import { buildInsert, buildUpdate, type IdentifiedRow, type Row } from './bulk';
import type { Tables } from './tables';

/** Collects inserts and updates, so that consecutive ones on different tables become one statement. */
export class RowBuffer {
  private readonly batches: Map<keyof Tables, RawBuilder<unknown>>[] = [];

  insertRows<Table extends keyof Tables>(table: Table, rows: readonly Row<Table>[]): void {
    if (rows.length > 0) this.addStatement(table, buildInsert(table, rows));
  }

  updateRows<Table extends keyof Tables>(table: Table, orgId: string, rows: readonly IdentifiedRow<Table>[]): void {
    if (rows.length > 0) this.addStatement(table, buildUpdate(table, orgId, rows));
  }

  /** Empties the buffer, and returns the statements that apply its contents when run in order. */
  takeStatements(): RawBuilder<unknown>[] {
    return this.batches.splice(0).map((batch) => {
      const parts = Array.from(
        batch.values(),
        (statement, index) => sql`${sql.raw(`part_${index}`)} as (${statement})`,
      );
      return sql`with ${sql.join(parts)} select`;
    });
  }

  private addStatement(table: keyof Tables, statement: RawBuilder<unknown>): void {
    const batch = this.batches.at(-1);
    // The parts of one statement do not see each other's rows, so a table that recurs starts another.
    if (batch && !batch.has(table)) batch.set(table, statement);
    else this.batches.push(new Map([[table, statement]]));
  }
}
