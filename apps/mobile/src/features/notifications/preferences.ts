import { useMutation } from '@tanstack/react-query';
import {
  isPreferenceEnabled,
  notificationPreferencesSchema,
  type PreferenceName,
} from '@trm/domain/notifications/preferences';
import { noop } from 'es-toolkit';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import type { FieldBinding } from '../../ui/input-form';
import { useIsOffline, useSyncClient } from '../sync/client';
import { isForegroundAtom } from './foreground';
import { createStoredAtom } from './stored-atom';

const PREFERENCES_RESOURCE = { path: '/notifications/preferences', schema: notificationPreferencesSchema };

/** The device's copy of the member's toggles, so that they apply offline. */
export const preferencesAtom = createStoredAtom('preferences', notificationPreferencesSchema.catch({}));

/** Fetches the toggles, which another device may have changed, on mount, on foreground and on reconnection. */
export function useRefreshPreferences(): void {
  const { api } = useSyncClient();
  const setPreferences = useSetAtom(preferencesAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isForeground || isOffline) return;
    let isCurrent = true;
    // After a failure the stored copy stays in use.
    api.request(PREFERENCES_RESOURCE).then((preferences) => {
      if (isCurrent) setPreferences(() => preferences);
    }, noop);
    return () => {
      isCurrent = false;
    };
  }, [api, setPreferences, isForeground, isOffline]);
}

/** Binds one toggle. A change shows at once, and reverts with an error if it is not saved. */
export function usePreference(name: PreferenceName): FieldBinding<boolean> {
  const { api } = useSyncClient();
  const [preferences, setPreferences] = useAtom(preferencesAtom);
  const { mutate, isPending, variables, error } = useMutation({
    // Mutations of one scope run in series, so the last response holds every change.
    scope: { id: PREFERENCES_RESOURCE.path },
    mutationFn: (isEnabled: boolean) =>
      api.request({ ...PREFERENCES_RESOURCE, method: 'PATCH', body: { [name]: isEnabled } }),
    onSuccess: (savedPreferences) => setPreferences(() => savedPreferences),
  });
  return {
    value: isPending ? variables : isPreferenceEnabled(preferences, name),
    onChange: (isEnabled) => mutate(isEnabled),
    error: error?.message,
  };
}
