import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useServices } from '../../services';
import { isForegroundAtom } from './foreground';
import type { NotifierPermission } from './notifier';

/** Null until the system has answered. */
export const notifierPermissionAtom = atom<NotifierPermission | null>(null);

/** Reads the permission on each return to the foreground, since it can change in the system's settings. */
export function useRefreshPermission(): void {
  const { notifier, monitor } = useServices();
  const setPermission = useSetAtom(notifierPermissionAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  useEffect(() => {
    if (isForeground) notifier.getPermission().then(setPermission, monitor.reportError);
  }, [notifier, monitor, setPermission, isForeground]);
}

export function useRequestPermission(): () => void {
  const { notifier, monitor } = useServices();
  const setPermission = useSetAtom(notifierPermissionAtom);
  return () => void notifier.register().then(setPermission, monitor.reportError);
}
