import { fileURLToPath } from 'node:url';
import { createDiskFileStore } from './files/file-store';
import { createSmtpMailer } from './mail/mailer';
import { runUntilSignal } from './process';
import { startServer } from './server';
import { systemClock } from './services';
import { readSettings } from './settings';

await runUntilSignal(async () => {
  const settings = readSettings(process.env);
  return startServer({
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    fileStore: await createDiskFileStore(settings.FILES_DIR),
    webAppDirectory: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  });
});
