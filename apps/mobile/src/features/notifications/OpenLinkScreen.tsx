import { notificationLinkSchema } from '@trm/domain/notifications/links';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { requestedLinkAtom } from './links';

/** The target of the links in an e-mail. It handles one like a tap on a notification. */
export function OpenLinkScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const [link] = useState(() => notificationLinkSchema.safeParse(parameters).data ?? null);
  const requestLink = useSetAtom(requestedLinkAtom);
  useEffect(() => requestLink(link), [link, requestLink]);
  return <Redirect href="/" />;
}
