import { router, type Href } from 'expo-router';
import type { Action } from '../../ui/Button';

/** Opens `href` as the only screen on the stack. */
export function openTopLevelScreen(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.dismissTo(href);
}

export const GO_HOME_ACTION: Action = { label: 'Go to Home', onPress: () => openTopLevelScreen('/') };
