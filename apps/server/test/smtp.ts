import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/mail/mailer';

const MAIL_TIMEOUT_MS = 20_000;

/** Starts an SMTP server on loopback that keeps what it receives. */
export async function startSmtpServer() {
  const unreadMails: Mail[] = [];
  const events = new EventEmitter().setMaxListeners(0);
  let isAvailable = true;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(isAvailable ? null : new Error('Service unavailable')),
    onData: async (stream, session, callback) => {
      const { subject = '', text = '' } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) unreadMails.push({ to: address, subject, text });
      events.emit('mail');
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Waits for the oldest unread mail to `address` whose text matches `pattern`, and marks it as read. */
  async function takeMail(address: string, pattern = /./) {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const index = unreadMails.findIndex(({ to, text }) => to === address.toLowerCase() && pattern.test(text));
      if (index >= 0) return unreadMails.splice(index, 1)[0] as Mail;
      await once(events, 'mail', { signal });
    }
  }

  async function takeSignInCode(address: string) {
    const pattern = /sign-in code is (\d{8})/;
    return pattern.exec((await takeMail(address, pattern)).text)?.[1] as string;
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    unreadMails,
    takeMail,
    takeSignInCode,
    setAvailable: (available: boolean) => (isAvailable = available),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
