import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskFileStore } from '@trm/server/files/file-store';
import { startServer, type RunningServer } from '@trm/server/server';
import { systemClock, type Services } from '@trm/server/services';
import { readSettings } from '@trm/server/settings';
import { createTestDatabase } from '@trm/server/test/database';

/** The real server on a throw-away database. Mail is discarded. */
export class SimulationServer {
  private constructor(
    private runningServer: RunningServer,
    private readonly dropDatabase: () => Promise<void>,
  ) {}

  static async start(): Promise<SimulationServer> {
    const database = await createTestDatabase();
    const settings = readSettings({
      DATABASE_URL: database.url,
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'tasks@example.com',
      APP_SECRET: randomUUID(),
      FILES_DIR: await mkdtemp(join(tmpdir(), 'trm-simulation-')),
      PUBLIC_URL: 'http://localhost',
      PORT: '0',
      LOG_LEVEL: 'error',
      RATE_LIMIT_PER_MINUTE: '100000',
    });
    const runningServer = await startServer({
      settings,
      clock: systemClock,
      mailer: { sendMail: () => Promise.resolve() },
      fileStore: await createDiskFileStore(settings.FILES_DIR),
    });
    return new SimulationServer(runningServer, database.drop);
  }

  get url(): string {
    return this.runningServer.url;
  }

  get services(): Services {
    return this.runningServer.services;
  }

  /** Points `url` at the current port, which changes with each restart. */
  resolveUrl(url: string): URL {
    const resolvedUrl = new URL(url);
    resolvedUrl.port = new URL(this.url).port;
    return resolvedUrl;
  }

  /** Starts a new instance, then stops the old one, which closes every socket. */
  async restart(): Promise<void> {
    const oldServer = this.runningServer;
    const { settings, clock, mailer, fileStore } = oldServer.services;
    this.runningServer = await startServer({ settings, clock, mailer, fileStore });
    await oldServer.stop();
  }

  async stop(): Promise<void> {
    await this.runningServer.stop();
    await Promise.all([this.dropDatabase(), rm(this.services.settings.FILES_DIR, { recursive: true })]);
  }
}
