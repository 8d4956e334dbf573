import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskFileStore } from '../src/files/file-store';
import { createSmtpMailer } from '../src/mail/mailer';
import { startServer, type ServerOptions } from '../src/server';
import { readSettings } from '../src/settings';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';
import { startSmtpServer } from './smtp';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

type TestServerOptions = Partial<ServerOptions> & { environment?: Record<string, string> };

/** Starts the real server on a new database, file directory and SMTP server. Only the clock is a stand-in. */
export async function startTestServer({ environment: overrides, ...options }: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const smtp = await startSmtpServer();
  const clock = createTestClock();
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'tasks@example.com',
    APP_SECRET: 'a-test-secret-of-at-least-32-characters',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'trm-files-')),
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '100000',
    ...overrides,
  };
  const settings = readSettings(environment);
  const server = await startServer({
    settings,
    clock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    fileStore: await createDiskFileStore(settings.FILES_DIR),
    ...options,
  });

  async function stop() {
    await server.stop();
    await Promise.all([smtp.stop(), database.drop(), rm(settings.FILES_DIR, { recursive: true })]);
  }

  return { url: server.url, services: server.services, environment, smtp, clock, stop };
}
