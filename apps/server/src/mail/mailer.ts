import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { isLoopbackUrl } from '../settings';

const SMTP_TIMEOUT_MS = 10_000;

/** Plain text only, so that users' text is never interpreted as markup. */
export const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });
export type Mail = z.infer<typeof mailSchema>;

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  // Nodemailer reads transport options from the URL's query.
  const url = new URL(smtpUrl);
  url.searchParams.set(isLoopbackUrl(smtpUrl) ? 'ignoreTLS' : 'requireTLS', 'true');
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    sendMail: async (mail) => {
      await transport.sendMail({ ...mail, from: sender });
    },
  };
}
