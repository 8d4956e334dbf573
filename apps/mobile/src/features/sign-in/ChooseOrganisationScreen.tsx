import Store from '@lucide/icons/icons/store';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/list';
import { LoadingState } from '../../ui/states';
import { useAccount } from './account';
import { CreateOrganisationForm } from './CreateOrganisationForm';
import { RedeemInviteForm } from './RedeemInviteForm';
import { openOrganisationAtom, sessionAtom, signOutAtom } from './session';
import { WelcomeLayout } from './WelcomeLayout';

export function ChooseOrganisationScreen(): ReactNode {
  const [step, setStep] = useState<'choose' | 'create' | 'join'>('choose');
  const openOrganisation = useSetAtom(openOrganisationAtom);
  const signOut = useSetAtom(signOutAtom);
  const hasJustSignedIn = useAtomValue(sessionAtom)?.openedOrgIds.length === 0;
  const { data: account, error, isPending, refetch } = useAccount();
  const organisations = account?.organisations ?? [];

  const onlyOrgId = hasJustSignedIn && organisations.length === 1 ? organisations[0]?.id : undefined;
  useEffect(() => {
    if (onlyOrgId) openOrganisation(onlyOrgId);
  }, [onlyOrgId, openOrganisation]);

  if (isPending || onlyOrgId) return <LoadingState />;
  if (step === 'create') return <CreateOrganisationForm onBack={() => setStep('choose')} />;
  if (step === 'join') return <RedeemInviteForm onBack={() => setStep('choose')} />;
  return (
    <WelcomeLayout
      title={organisations.length > 0 ? 'Choose an organisation' : 'Welcome'}
      message="Join your team with the code from your invite, or set up a new organisation."
    >
      {error && (
        <Banner tone="danger" message={error.message} action={{ label: 'Retry', onPress: () => void refetch() }} />
      )}
      {organisations.length > 0 && (
        <View>
          {organisations.map(({ id, name }) => (
            <ListRow key={id} title={name} icon={Store} onPress={() => openOrganisation(id)} />
          ))}
        </View>
      )}
      <Button variant="primary" label="Enter an invite code" onPress={() => setStep('join')} />
      <Button label="Create an organisation" onPress={() => setStep('create')} />
      <Button variant="text" label="Sign out" onPress={signOut} />
    </WelcomeLayout>
  );
}
