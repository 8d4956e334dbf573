import { sql, type Migration } from 'kysely';
import people from './0001-people';
import writePath from './0002-write-path';
import tasks from './0003-tasks';
import requests from './0004-requests';
import schedules from './0005-schedules';
import notifications from './0006-notifications';
import imports from './0007-imports';
import sites from './0008-sites';

const STATEMENTS_BY_NAME: Record<string, string> = {
  '0001-people': people,
  '0002-write-path': writePath,
  '0003-tasks': tasks,
  '0004-requests': requests,
  '0005-schedules': schedules,
  '0006-notifications': notifications,
  '0007-imports': imports,
  '0008-sites': sites,
};

/** Forward-only: a released migration is never edited, and a rollback is a restore from backup. */
export const MIGRATIONS: Record<string, Migration> = Object.fromEntries(
  Object.entries(STATEMENTS_BY_NAME).map(([name, statements]): [string, Migration] => [
    name,
    {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    },
  ]),
);
