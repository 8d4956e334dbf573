import type { ReactNode } from 'react';
import { FormDialog, useAction } from './input-form';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  closeLabel?: string;
  /** The dialog closes once this succeeds, and shows its error otherwise. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({ message, confirmLabel, onConfirm, ...dialogProps }: ConfirmDialogProps): ReactNode {
  const form = useAction(onConfirm, dialogProps.onClose);
  return (
    <FormDialog {...dialogProps} form={form} submitLabel={confirmLabel}>
      <Text>{message}</Text>
    </FormDialog>
  );
}
