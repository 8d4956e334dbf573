import { StartupError } from '@trm/server/process';
import pg from 'pg';

const DEV_DATABASE_MARKER = 'Set up by npm run dev';
const UNKNOWN_DATABASE_CODE = '3D000';

async function withClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Marks the database as the dev database if it is empty. Returns whether it has that mark. */
async function claimDatabase(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query<{ marker: string | null; hasTables: boolean }>(`
    select shobj_description(oid, 'pg_database') as marker, exists (select from pg_stat_user_tables) as "hasTables"
    from pg_database where datname = current_database()
  `);
  if (rows[0]?.hasTables) return rows[0].marker === DEV_DATABASE_MARKER;
  await client.query(
    `comment on database ${pg.escapeIdentifier(client.database ?? '')} is ${pg.escapeLiteral(DEV_DATABASE_MARKER)}`,
  );
  return true;
}

async function createAndClaimDatabase(databaseUrl: string, name: string): Promise<boolean> {
  try {
    return await withClient(databaseUrl, claimDatabase);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
  }
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  await withClient(maintenanceUrl.href, (client) =>
    client.query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`),
  );
  return withClient(databaseUrl, claimDatabase);
}

/** Creates the database at `databaseUrl` if it is missing, and refuses one that holds other data. */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const name = decodeURIComponent(pathname.slice(1));
  const isClaimed = await createAndClaimDatabase(databaseUrl, name).catch((cause: unknown) => {
    const reason = cause instanceof pg.DatabaseError ? cause.message : 'no answer';
    throw new StartupError(
      `Cannot use PostgreSQL at ${host} (${reason}); start it, or set DATABASE_URL to your server.`,
      { cause },
    );
  });
  if (!isClaimed) {
    throw new StartupError(
      `The database "${name}" holds data that npm run dev did not set up; set DATABASE_URL to another one.`,
    );
  }
}
