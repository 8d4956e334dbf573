import type { CompiledQuery } from 'kysely';
import { buildInsert, buildUpdate, compileStatement, type BuildSql, type IdentifiedRow, type Row } from './bulk';
import type { Tables } from './tables';

/** Collects inserts and updates, so that consecutive ones on different tables become one statement. */
export class RowBuffer {
  private readonly batches: Map<keyof Tables, BuildSql>[] = [];

  insertRows<Table extends keyof Tables>(table: Table, rows: readonly Row<Table>[]): void {
    if (rows.length > 0) this.addStatement(table, (bindParameter) => buildInsert(table, rows, bindParameter));
  }

  updateRows<Table extends keyof Tables>(table: Table, orgId: string, rows: readonly IdentifiedRow<Table>[]): void {
    if (rows.length > 0) this.addStatement(table, (bindParameter) => buildUpdate(table, orgId, rows, bindParameter));
  }

  /** Empties the buffer, and returns the statements that apply its contents when run in order. */
  takeStatements(): CompiledQuery[] {
    return this.batches.splice(0).map((batch) =>
      compileStatement((bindParameter) => {
        const parts = Array.from(batch.values(), (buildSql, index) => `part_${index} as (${buildSql(bindParameter)})`);
        return `with ${parts.join(', ')} select`;
      }),
    );
  }

  private addStatement(table: keyof Tables, buildSql: BuildSql): void {
    const batch = this.batches.at(-1);
    // The parts of one statement do not see each other's rows, so a table that recurs starts another.
    if (batch && !batch.has(table)) batch.set(table, buildSql);
    else this.batches.push(new Map([[table, buildSql]]));
  }
}
