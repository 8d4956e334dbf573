import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import CirclePlus from '@lucide/icons/icons/circle-plus';
import LogOut from '@lucide/icons/icons/log-out';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListHeading, ListRow } from '../../ui/list';
import { Screen } from '../../ui/Screen';
import { createVisibleEntriesAtom } from '../shell/visibility';
import { useAccount } from '../sign-in/account';
import { openOrganisationAtom } from '../sign-in/session';
import { SignOutDialog } from '../sign-in/SignOutDialog';
import { useIsOffline } from '../sync/client';
import { useActor, useOrganisation } from '../sync/records';
import { ORGANISATION_ENTRIES, PERSONAL_ENTRIES, type SettingsEntry } from './entries';

const organisationEntriesAtom = createVisibleEntriesAtom(ORGANISATION_ENTRIES);

function renderEntry({ path, label, description, icon }: SettingsEntry): ReactNode {
  return <ListRow key={path} title={label} subtitle={description} icon={icon} onPress={() => router.push(path)} />;
}

function OrganisationSwitchRow(): ReactNode {
  const openOrganisation = useSetAtom(openOrganisationAtom);
  const isOffline = useIsOffline();
  const { data: account } = useAccount();
  if (isOffline) return null;

  const hasSeveral = account !== undefined && account.organisations.length > 1;
  return (
    <ListRow
      title={hasSeveral ? 'Switch organisation' : 'Join or create another organisation'}
      icon={hasSeveral ? ArrowLeftRight : CirclePlus}
      onPress={() => openOrganisation(null)}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const actor = useActor();
  const organisation = useOrganisation();
  const organisationEntries = useAtomValue(organisationEntriesAtom);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen title="Settings" onBack={null}>
      {organisationEntries.length > 0 && (
        <View>
          <ListHeading title={organisation.name} />
          {organisationEntries.map(renderEntry)}
        </View>
      )}
      <View>
        <ListHeading title={actor.name} />
        {PERSONAL_ENTRIES.map(renderEntry)}
        <OrganisationSwitchRow />
        <ListRow title="Sign out" icon={LogOut} trailing={null} onPress={() => setIsSigningOut(true)} />
      </View>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
