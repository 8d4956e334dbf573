import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** `column = any(values)`: one parameter for any number of values, and valid for none. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Case-insensitive substring match in which `%`, `_` and `\` in `text` are literal. */
export function containsText(column: string, text: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} ilike ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

/** Formats a `timestamptz` column as ISO 8601 UTC, for use inside JSON, where pg's type parsers do not apply. */
export function formatInstant(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
