import CloudOff from '@lucide/icons/icons/cloud-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { FormError, SubmitButton, type FormSubmission } from '../../ui/input-form';
import { ActionBar } from '../../ui/Screen';
import { useIsOffline } from './client';

export function NeedsConnectionBanner(): ReactNode {
  return (
    <Banner tone="neutral" icon={CloudOff} message="This needs a connection. Try again when you’re back online." />
  );
}

/** The footer of a form that cannot be queued. `children` are secondary actions. */
export function OnlineActionBar({
  form,
  submitLabel,
  children,
}: PropsWithChildren<{ form: FormSubmission; submitLabel: string }>): ReactNode {
  const isOffline = useIsOffline();
  return (
    <ActionBar notice={isOffline ? <NeedsConnectionBanner /> : <FormError form={form} />}>
      {children}
      <SubmitButton form={form} label={submitLabel} disabled={isOffline} />
    </ActionBar>
  );
}
