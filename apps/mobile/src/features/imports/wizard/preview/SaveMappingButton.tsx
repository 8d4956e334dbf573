import type { Mapping, SavedMapping } from '@trm/domain/imports/mapping';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../ui/Button';
import { FormDialog, useInputForm } from '../../../../ui/input-form';
import { TextField } from '../../../../ui/TextField';
import { useShowToast } from '../../../../ui/toast';
import { useIsOffline } from '../../../sync/client';
import { useSaveMapping } from '../../mappings/saved-mappings';

interface SaveMappingProps {
  mapping: Mapping;
  /** The saved mapping that `mapping` started from. Saving under its name replaces it. */
  savedMapping: SavedMapping | undefined;
  onSaved: (savedMappingId: string) => void;
}

function SaveMappingDialog({
  mapping,
  savedMapping,
  onSaved,
  onClose,
}: SaveMappingProps & { onClose: () => void }): ReactNode {
  const saveMapping = useSaveMapping();
  const showToast = useShowToast();
  const form = useInputForm({
    initialValues: { name: savedMapping?.name ?? '' },
    onSubmit: ({ name }, idempotencyKey) =>
      saveMapping(
        { ...mapping, name, id: name.trim() === savedMapping?.name ? savedMapping.id : undefined },
        idempotencyKey,
      ),
    onSuccess: ({ id }) => {
      showToast('Mapping saved');
      onSaved(id);
      onClose();
    },
  });
  const hint = savedMapping
    ? 'Keep the name to update this mapping, or change it to save a new one.'
    : 'The next file with these columns goes straight to the preview.';
  return (
    <FormDialog title="Save mapping" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        {...form.bindField('name')}
        label="Mapping name"
        placeholder="Daily stock count"
        hint={hint}
        autoFocus
      />
    </FormDialog>
  );
}

export function SaveMappingButton(props: SaveMappingProps): ReactNode {
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Save mapping" disabled={isOffline} onPress={() => setIsOpen(true)} />
      {isOpen && <SaveMappingDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
