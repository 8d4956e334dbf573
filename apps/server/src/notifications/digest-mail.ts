import { formatLinkUrl } from '@trm/domain/notifications/links';
import type { Notification } from '@trm/domain/notifications/schemas';
import { sortBy } from 'es-toolkit';
import type { Mail } from '../mail/mailer';

const MAX_LISTED_COUNT = 20;

export interface DigestRecipient {
  orgId: string;
  organisationName: string;
  email: string;
}

export function buildDigestMail(
  { orgId, organisationName, email }: DigestRecipient,
  notifications: readonly Notification[],
  publicUrl: string,
): Mail {
  const paragraphs = sortBy(notifications, ['id'])
    .slice(0, MAX_LISTED_COUNT)
    .map(({ title, body, data }) => `${title}\n${body}\n${formatLinkUrl(publicUrl, { ...data, orgId })}`);
  const omittedCount = notifications.length - paragraphs.length;
  if (omittedCount > 0) paragraphs.push(`${omittedCount} more in your inbox\n${formatLinkUrl(publicUrl, { orgId })}`);
  paragraphs.push('To stop these e-mails, open Settings in the app, then Notifications.');

  const onlyNotification = notifications.length === 1 ? notifications[0] : undefined;
  const summary = onlyNotification?.title ?? `${notifications.length} unread notifications`;
  return { to: email, subject: `${organisationName}: ${summary}`, text: paragraphs.join('\n\n') };
}
