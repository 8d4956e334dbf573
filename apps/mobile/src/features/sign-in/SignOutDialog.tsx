import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { formatCount } from '../../ui/locale';
import { queueAtom } from '../sync/client';
import { signOutAtom } from './session';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const signOut = useSetAtom(signOutAtom);
  const unsentCount = useAtomValue(queueAtom).filter(({ delivery }) => delivery.state !== 'sent').length;
  const message =
    unsentCount > 0
      ? `You have ${formatCount(unsentCount, 'unsent change')}. Unsent work stays on this device until you sign in here again.`
      : 'You’ll need a new e-mailed code to sign in again.';

  return (
    <ConfirmDialog title="Sign out?" message={message} confirmLabel="Sign out" onConfirm={signOut} onClose={onClose} />
  );
}
