import type { FastifyInstance } from 'fastify';
import { ChangeBus } from './changes/change-bus';
import { connectPool, createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { JOBS, ROUTES } from './features';
import { configureApp, createApp, type LogStream } from './http/app';
import { startJobRunner } from './jobs/runner';
import { StartupError, type Stoppable } from './process';
import type { ExternalServices, Services } from './services';
import type { Settings } from './settings';
import { createSessionLoader } from './sign-in/session-loader';

const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 100;

export interface ServerOptions extends ExternalServices {
  /** The exported web app. Without it only the API is served. */
  webAppDirectory?: string;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export interface RunningServer extends Stoppable {
  url: string;
  services: Services;
}

async function listenOnPort(app: FastifyInstance, { HOST, PORT }: Settings): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (cause) {
    throw new StartupError(`Cannot listen on ${HOST}:${PORT}; set PORT to a free port, or HOST to a local address.`, {
      cause,
    });
  }
}

/** Refuses new requests and waits for those in progress. */
async function drainRequests(app: FastifyInstance): Promise<void> {
  // A connection whose request ends during the drain would otherwise stay open for its whole keep-alive timeout.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Migrates the database, then starts the API, the change feed and the job runner. */
export async function startServer({
  webAppDirectory,
  logStream,
  ...externalServices
}: ServerOptions): Promise<RunningServer> {
  const { settings } = externalServices;
  const app = createApp(settings, logStream);
  const logger = app.log;

  const pool = await connectPool(settings.DATABASE_URL, logger);
  const db = createDatabase(pool);
  await migrateDatabase(pool, logger);

  const changeBus = new ChangeBus(pool, logger);
  await changeBus.start();
  const services: Services = { ...externalServices, pool, db, changeBus, loadSession: createSessionLoader(db), logger };

  await configureApp(app, { services, routes: ROUTES, webAppDirectory });
  const url = await listenOnPort(app, settings);
  const jobRunner = await startJobRunner(services, JOBS);

  return {
    url,
    services,
    stop: async () => {
      await Promise.all([drainRequests(app), jobRunner.stop()]);
      await changeBus.stop();
      await pool.end();
    },
  };
}
