import { useMutation } from '@tanstack/react-query';
import { ProblemError, type FieldErrors } from '@trm/domain/errors';
import { isEqual, pickBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { v4 as createRandomId } from 'uuid';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useScrollToFirstError } from './field-errors';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The latest failure. */
  error: Error | null;
  /** Whether `error` is shown beside a field, so that it needs no banner. */
  isErrorInline: boolean;
}

export interface InputForm<Values> extends FormSubmission {
  values: Values;
  /** Errors by dotted path. One disappears when its top-level value is edited. */
  fieldErrors: FieldErrors;
  setValues: (changes: Partial<Values>) => void;
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
}

interface InputFormOptions<Values, Result> {
  initialValues: Values;
  /**
   * Validates with `parseInput` and saves. `idempotencyKey` stays the same until a value changes.
   * An edit sends only `changedValues`, so that it does not undo somebody else's.
   */
  onSubmit: (values: Values, idempotencyKey: string, changedValues: Partial<Values>) => Result | Promise<Result>;
  /** Runs once `hasUnsavedChanges` is false, so it can navigate away. */
  onSuccess?: (result: Result) => void;
}

function getRootKey(path: string): string {
  return path.replace(/\..*/, '');
}

/** State for a form with fixed fields. Errors from a domain schema and from the server appear in the same way. */
export function useInputForm<Values extends object, Result>(
  options: InputFormOptions<Values, Result>,
): InputForm<Values> {
  const [{ values, idempotencyKey }, setInput] = useState(() => ({
    values: options.initialValues,
    idempotencyKey: createRandomId(),
  }));
  const [savedValues, setSavedValues] = useState(values);
  const mutation = useMutation({
    mutationFn: async (submittedValues: Values) => {
      const changedValues = pickBy(
        submittedValues,
        (value, name) => !isEqual(value, savedValues[name as keyof Values]),
      );
      return { result: await options.onSubmit(submittedValues, idempotencyKey, changedValues) };
    },
    onSuccess: (_outcome, submittedValues) => setSavedValues(submittedValues),
  });

  const handleSuccess = useEffectEvent((result: Result) => options.onSuccess?.(result));
  useEffect(() => {
    if (mutation.data) handleSuccess(mutation.data.result);
  }, [mutation.data]);

  const submittedErrors = (mutation.error instanceof ProblemError && mutation.error.errors) || {};
  const fieldErrors = pickBy(submittedErrors, (_message, path) => {
    const name = getRootKey(path) as keyof Values;
    return values[name] === mutation.variables?.[name];
  }) as FieldErrors;

  const setValues = (changes: Partial<Values>): void =>
    setInput((input) => ({ values: { ...input.values, ...changes }, idempotencyKey: createRandomId() }));

  return {
    values,
    fieldErrors,
    error: mutation.error,
    isErrorInline: Object.keys(submittedErrors).some((path) => getRootKey(path) in values),
    isSubmitting: mutation.isPending,
    hasUnsavedChanges: !isEqual(values, savedValues),
    setValues,
    submit: () => {
      if (!mutation.isPending) mutation.mutate(values);
    },
    bindField: (name) => ({
      value: values[name],
      onChange: (value) => setValues({ [name]: value } as unknown as Partial<Values>),
      error: Object.entries(fieldErrors).find(([path]) => getRootKey(path) === name)?.[1],
    }),
  };
}

/** A submission without fields, such as one button's work. */
export function useAction(operation: () => unknown, onSuccess?: () => void): FormSubmission {
  return useInputForm({ initialValues: {}, onSubmit: () => operation(), onSuccess });
}

/** Shows a failure that belongs to no field, with Retry, and scrolls to the first one that does. */
export function FormError({ form }: { form: FormSubmission }): ReactNode {
  useScrollToFirstError(form.error);
  if (!form.error || form.isErrorInline) return null;
  return <Banner tone="danger" message={form.error.message} action={{ label: 'Retry', onPress: form.submit }} />;
}

export function SubmitButton({
  form,
  label,
  disabled,
}: {
  form: FormSubmission;
  label: string;
  disabled?: boolean;
}): ReactNode {
  return (
    <Button variant="primary" label={label} loading={form.isSubmitting} disabled={disabled} onPress={form.submit} />
  );
}

interface FormDialogProps extends PropsWithChildren {
  title: string;
  form: FormSubmission;
  submitLabel: string;
  closeLabel?: string;
  onClose: () => void;
}

export function FormDialog({ form, submitLabel, children, ...dialogProps }: FormDialogProps): ReactNode {
  return (
    <Dialog
      {...dialogProps}
      hasUnsavedChanges={form.hasUnsavedChanges}
      actions={<SubmitButton form={form} label={submitLabel} />}
    >
      {children}
      <FormError form={form} />
    </Dialog>
  );
}
