import { memoize } from 'es-toolkit';
import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';

export const toSqlName = memoize((name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSqlName(identifier));
  }
}

/** Writes identifiers in snake case. Kysely's CamelCasePlugin does so by copying every query's syntax tree. */
export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
