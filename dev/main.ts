import { fileURLToPath } from 'node:url';
import { createDiskFileStore } from '@trm/server/files/file-store';
import { runUntilSignal } from '@trm/server/process';
import { startServer } from '@trm/server/server';
import { systemClock } from '@trm/server/services';
import { readSettings } from '@trm/server/settings';
import { prepareDevDatabase } from './database';
import { DEMO_PEOPLE } from './demo/people';
import { seedDemoOnce } from './demo/seed';
import { assertAppPortFree, startMetro } from './metro';
import { terminalMailer } from './terminal-mailer';

const appPort = Number(process.env.APP_PORT ?? 8081);
const appUrl = `http://localhost:${appPort}`;

await runUntilSignal(async () => {
  await assertAppPortFree(appPort);
  const settings = readSettings({
    DATABASE_URL: 'postgres://postgres@localhost:5432/trm_dev',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'tasks@example.com',
    APP_SECRET: 'a-secret-for-local-development-only',
    FILES_DIR: fileURLToPath(new URL('../.data/files', import.meta.url)),
    PUBLIC_URL: appUrl,
    CORS_ORIGINS: `${appUrl},http://127.0.0.1:${appPort}`,
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  await prepareDevDatabase(settings.DATABASE_URL);

  const fileStore = await createDiskFileStore(settings.FILES_DIR);
  const server = await startServer({ settings, fileStore, clock: systemClock, mailer: terminalMailer });
  await seedDemoOnce(server.services);
  const metro = startMetro(appPort, server.url);

  console.log(`
Open ${appUrl} and sign in to the demo, whose people are fictional:

  Manager   ${DEMO_PEOPLE.maria.email}
  Staff     ${DEMO_PEOPLE.ana.email}

The sign-in code appears here, like all mail. The API is at ${server.url}. Ctrl-C stops everything.
`);

  return {
    stop: async () => {
      await Promise.all([metro.stop(), server.stop()]);
    },
  };
});
