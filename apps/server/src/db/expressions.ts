import { memoize } from 'es-toolkit';
import { CompiledQuery, createQueryId, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { CUSTOM_PLAN_COMMENT } from './connection';
import { SnakeCaseCompiler } from './dialect';

/** Has the enclosing statement planned for its parameters on every run. For conditions whose best index depends on them. */
export function withCustomPlan(condition: Expression<SqlBool>): RawBuilder<SqlBool> {
  return sql`${sql.raw(CUSTOM_PLAN_COMMENT)} (${condition})`;
}

/** Compiles a large `fragment` without parameters once, instead of as part of every query. */
export function precompileFragment<Value>(fragment: RawBuilder<Value>): RawBuilder<Value> {
  return sql.raw(new SnakeCaseCompiler().compileQuery(fragment.toOperationNode(), createQueryId()).sql);
}

const joinWithPlaceholders = memoize((fragments: TemplateStringsArray) =>
  fragments.reduce((text, fragment, index) => `${text}$${index}${fragment}`),
);

/** Like Kysely's `sql`, but every substitution is a parameter, so the text is built once. For what each request runs. */
export function fixedSql<Row>(
  fragments: TemplateStringsArray,
  ...parameters: (string | number | Buffer | null)[]
): CompiledQuery<Row> {
  return CompiledQuery.raw(joinWithPlaceholders(fragments), parameters);
}

/** `column = any(values)`: one parameter for any number of values, and valid for none. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  // PostgreSQL plans a prepared `any` again on every run when the array is short.
  return values.length === 1 ? sql`${sql.ref(column)} = ${values[0]}` : sql`${sql.ref(column)} = any(${values})`;
}

/** Substring match that ignores case and accents. `%`, `_` and `\` in `searchText` are literal. */
export function containsText(value: Expression<unknown>, searchText: string): RawBuilder<SqlBool> {
  const pattern = `%${searchText.replace(/[\\%_]/g, '\\$&')}%`;
  return withCustomPlan(sql`fold_text(${value}) ilike fold_text(${pattern})`);
}

/** Formats a `timestamptz` column as ISO 8601 UTC, for use inside JSON, where pg's type parsers do not apply. */
export function formatInstant(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
