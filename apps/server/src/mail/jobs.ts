import type { Database } from '../db/database';
import { enqueueJob, type Job } from '../jobs/job';
import { mailSchema, type Mail } from './mailer';

export const sendMailJob: Job = {
  name: 'send-mail',
  run: ({ mailer }, payload) => mailer.sendMail(mailSchema.parse(payload)),
};

/** Sends `mail` after `transaction` commits, retrying while SMTP is unavailable. */
export function enqueueMail(transaction: Database, mail: Mail): Promise<void> {
  return enqueueJob(transaction, sendMailJob, { payload: mail });
}
