import type { Mailer } from '@trm/server/mail/mailer';

export const terminalMailer: Mailer = {
  sendMail: ({ to, subject, text }) => {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
    return Promise.resolve();
  },
};
