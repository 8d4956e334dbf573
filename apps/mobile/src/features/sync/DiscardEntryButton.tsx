import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { formatCount } from '../../ui/locale';
import { useSyncClient } from './client';

function DiscardDialog({ entryId, onClose }: { entryId: string; onClose: () => void }): ReactNode {
  const client = useSyncClient();
  const dependentCount = client.countDependentEntries(entryId);
  const dependentsText = dependentCount > 0 ? `, along with ${formatCount(dependentCount, 'later change')} to it` : '';
  return (
    <ConfirmDialog
      title="Discard this change?"
      message={`It will be removed from this device without being sent${dependentsText}.`}
      closeLabel="Keep"
      confirmLabel="Discard"
      onConfirm={() => client.discardEntry(entryId)}
      onClose={onClose}
    />
  );
}

export function DiscardEntryButton({ entryId }: { entryId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" label="Discard" onPress={() => setIsConfirming(true)} />
      {isConfirming && <DiscardDialog entryId={entryId} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
