import { parseInput } from '@trm/domain/errors';
import { createSessionSchema, requestCodeSchema, sessionSchema } from '@trm/domain/sign-in/schemas';
import { UnreachableError, type ApiClient } from '@trm/sync/api-client';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { FormError, SubmitButton, useAction, useInputForm } from '../../ui/input-form';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/toast';
import { accountApiAtom, sessionAtom } from './session';
import { WelcomeLayout } from './WelcomeLayout';

function rethrowSignInError(error: unknown): never {
  throw error instanceof UnreachableError ? new Error("Can't reach sign-in, try again", { cause: error }) : error;
}

/** Returns the normalised address that the code was sent to. */
async function requestCode(api: ApiClient, email: string): Promise<string> {
  const body = parseInput(requestCodeSchema, { email });
  await api.request({ method: 'POST', path: '/auth/code', body, schema: z.undefined() }).catch(rethrowSignInError);
  return body.email;
}

function EmailStep({ onCodeSent, onCancel }: { onCodeSent: (email: string) => void; onCancel: () => void }): ReactNode {
  const api = useAtomValue(accountApiAtom);
  const form = useInputForm({
    initialValues: { email: '' },
    onSubmit: ({ email }) => requestCode(api, email),
    onSuccess: onCodeSent,
  });
  return (
    <WelcomeLayout title="Sign in" message="We’ll e-mail you a code. There is no password to remember.">
      <TextField
        {...form.bindField('email')}
        label="E-mail address"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Send code" />
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </WelcomeLayout>
  );
}

function CodeStep({ email, onCancel }: { email: string; onCancel: () => void }): ReactNode {
  const api = useAtomValue(accountApiAtom);
  const setSession = useSetAtom(sessionAtom);
  const showToast = useShowToast();
  const form = useInputForm({
    initialValues: { code: '' },
    onSubmit: ({ code }) => {
      const body = parseInput(createSessionSchema, { email, code });
      return api
        .request({ method: 'POST', path: '/auth/session', body, schema: sessionSchema })
        .catch(rethrowSignInError);
    },
    onSuccess: (session) => setSession({ ...session, orgId: null, openedOrgIds: [] }),
  });
  const resendAction = useAction(
    () => requestCode(api, email),
    () => showToast('We’ve sent a new code'),
  );

  return (
    <WelcomeLayout title="Check your e-mail" message={`Enter the 8-digit code that we sent to ${email}.`}>
      <TextField
        {...form.bindField('code')}
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <FormError form={resendAction} />
      <SubmitButton form={form} label="Continue" />
      <Button label="Send a new code" loading={resendAction.isSubmitting} onPress={resendAction.submit} />
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </WelcomeLayout>
  );
}

type Step = { name: 'welcome' | 'email' } | { name: 'code'; email: string };

export function SignInScreen(): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'welcome' });
  const cancelSignIn = (): void => setStep({ name: 'welcome' });

  if (step.name === 'code') return <CodeStep email={step.email} onCancel={cancelSignIn} />;
  if (step.name === 'email')
    return <EmailStep onCodeSent={(email) => setStep({ name: 'code', email })} onCancel={cancelSignIn} />;
  return (
    <WelcomeLayout
      title="Task Request Management"
      message="Today’s tasks, checks and requests in one place, with or without a signal."
    >
      <Button variant="primary" label="Sign in" onPress={() => setStep({ name: 'email' })} />
    </WelcomeLayout>
  );
}
