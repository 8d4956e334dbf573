import { templateSchema, type Template } from '@trm/domain/forms/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { useIsOffline } from '../../sync/client';
import { useOnlineWrite } from '../../sync/server-data';

export function ArchiveButton({ template: { id, archived } }: { template: Template }): ReactNode {
  const writeOnline = useOnlineWrite();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = archived ? 'Restore' : 'Archive';
  return (
    <>
      <Button variant="text" label={label} disabled={isOffline} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`${label} this template?`}
          message={
            archived
              ? 'It will be offered for new tasks again.'
              : 'It will no longer be offered for new tasks. Whatever uses it already keeps it.'
          }
          confirmLabel={label}
          onConfirm={() =>
            writeOnline({
              method: 'PATCH',
              path: `/templates/${id}`,
              body: { archived: !archived },
              schema: templateSchema,
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
