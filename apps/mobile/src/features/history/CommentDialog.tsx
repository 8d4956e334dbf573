import type { ReactNode } from 'react';
import { FormDialog, useInputForm } from '../../ui/input-form';
import { TextField } from '../../ui/TextField';

interface CommentDialogProps {
  title: string;
  submitLabel: string;
  placeholder: string;
  /** May throw a `ValidationError` for the field `comment`. */
  onSubmit: (comment: string) => void;
  onClose: () => void;
}

/** Asks for the comment that goes into the history with a decision. */
export function CommentDialog({ placeholder, onSubmit, ...dialogProps }: CommentDialogProps): ReactNode {
  const form = useInputForm({
    initialValues: { comment: '' },
    onSubmit: ({ comment }) => onSubmit(comment),
    onSuccess: dialogProps.onClose,
  });
  return (
    <FormDialog {...dialogProps} form={form}>
      <TextField {...form.bindField('comment')} label="Comment" placeholder={placeholder} multiline autoFocus />
    </FormDialog>
  );
}
