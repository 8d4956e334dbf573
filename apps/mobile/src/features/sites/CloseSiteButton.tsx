import { siteSchema, type Site } from '@trm/domain/sites/schemas';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { FormDialog, useAction } from '../../ui/input-form';
import { goBack } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsOffline } from '../sync/client';
import { useOnlineWrite } from '../sync/server-data';

export function CloseSiteButton({ site }: { site: Site }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const writeOnline = useOnlineWrite();
  const form = useAction(
    () => writeOnline({ method: 'PATCH', path: `/sites/${site.id}`, body: { closed: true }, schema: siteSchema }),
    () => {
      setIsConfirming(false);
      goBack();
    },
  );
  return (
    <>
      <Button variant="text" label="Close site" disabled={useIsOffline()} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <FormDialog
          title={`Close ${site.name}?`}
          form={form}
          submitLabel="Close site"
          onClose={() => setIsConfirming(false)}
        >
          <Text>
            Its members are taken off it and it gets no new tasks. Its existing tasks and results stay, and you can
            reopen it.
          </Text>
        </FormDialog>
      )}
    </>
  );
}
