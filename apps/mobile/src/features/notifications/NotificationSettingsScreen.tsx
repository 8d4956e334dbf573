import { hasPermission } from '@trm/domain/members/permissions';
import type { PreferenceName } from '@trm/domain/notifications/preferences';
import { NOTIFICATION_KINDS } from '@trm/domain/notifications/schemas';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { match } from 'ts-pattern';
import { Banner } from '../../ui/Banner';
import { Checkbox } from '../../ui/choices';
import { Screen, Section } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsOffline } from '../sync/client';
import { NeedsConnectionBanner } from '../sync/OnlineActionBar';
import { useActor } from '../sync/records';
import { KIND_PRESENTATIONS } from './kinds';
import { notifierPermissionAtom, useRequestPermission } from './permission';
import { usePreference, useRefreshPreferences } from './preferences';

const DENIED_BANNER =
  Platform.OS === 'web'
    ? { message: 'Alerts are blocked. Allow notifications for this site in your browser’s settings.' }
    : {
        message: 'Alerts are blocked. Allow notifications in Settings.',
        action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
      };

function PermissionStatus(): ReactNode {
  const turnOnAction = { label: 'Turn on', onPress: useRequestPermission() };
  return match(useAtomValue(notifierPermissionAtom))
    .with(null, () => null)
    .with('granted', () => <Banner tone="success" message="Alerts are on for this device." />)
    .with('undetermined', () => <Banner tone="info" message="Alerts are off for this device." action={turnOnAction} />)
    .with('denied', () => <Banner tone="warning" {...DENIED_BANNER} />)
    .with('unsupported', () => <Banner tone="neutral" message="This browser can’t show alerts. E-mail still works." />)
    .exhaustive();
}

interface PreferenceToggleProps {
  name: PreferenceName;
  label: string;
  description?: string;
}

function PreferenceToggle({ name, ...textProps }: PreferenceToggleProps): ReactNode {
  const { error, ...binding } = usePreference(name);
  return (
    <>
      <Checkbox {...textProps} {...binding} disabled={useIsOffline()} />
      {error !== undefined && <Banner tone="danger" title="Not saved" message={error} />}
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const actor = useActor();
  useRefreshPreferences();
  const offeredKinds = NOTIFICATION_KINDS.filter((kind) => {
    const { permission } = KIND_PRESENTATIONS[kind];
    return !permission || hasPermission(actor, permission);
  });

  return (
    <Screen title="Notifications">
      {useIsOffline() && <NeedsConnectionBanner />}
      <PermissionStatus />
      <Section title="Tell me when">
        <View>
          {offeredKinds.map((kind) => (
            <PreferenceToggle key={kind} name={kind} label={KIND_PRESENTATIONS[kind].toggleLabel} />
          ))}
        </View>
        <Text variant="bodyMedium" tone="faint">
          What you turn off still appears in your inbox, without an alert or an e-mail.
        </Text>
      </Section>
      <Section title="E-mail">
        <PreferenceToggle
          name="email"
          label="E-mail me what I miss"
          description="One e-mail with whatever is still unread after 15 minutes."
        />
      </Section>
    </Screen>
  );
}
