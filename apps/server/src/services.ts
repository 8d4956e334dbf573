import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { ChangeBus } from './changes/change-bus';
import type { Database } from './db/database';
import type { FileStore } from './files/file-store';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { SessionLoader } from './sign-in/session-loader';

export interface Clock {
  /** Returns the current instant in ISO 8601 UTC. */
  getNow: () => string;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

export type Logger = FastifyBaseLogger;

/** What an entry point hands in. */
export interface ExternalServices {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  fileStore: FileStore;
}

export interface Services extends ExternalServices {
  pool: pg.Pool;
  db: Database;
  changeBus: ChangeBus;
  loadSession: SessionLoader;
  logger: Logger;
}
