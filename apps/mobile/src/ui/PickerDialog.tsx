import { useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { Banner } from './Banner';
import type { PickerProps } from './date-pickers';
import { Dialog } from './Dialog';
import { createModuleQuery, MODULE_LOAD_FAILURE_MESSAGE } from './module-query';
import { LoadingState } from './states';

const PREFETCH_DELAY_MS = 1500;

const PICKERS_QUERY = createModuleQuery('date-pickers', () => import('./date-pickers'));

/** Downloads the pickers' code once the first screen is up, so that they work offline. */
export function usePrefetchPickers(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => void queryClient.query(PICKERS_QUERY).catch(noop), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient]);
}

export function PickerDialog({ picker, ...props }: PickerProps & { picker: 'DatePicker' | 'TimePicker' }): ReactNode {
  const { data: pickers, isError, refetch } = useQuery(PICKERS_QUERY);
  if (pickers) {
    const Picker = pickers[picker];
    return <Picker {...props} />;
  }
  const retryAction = { label: 'Retry', onPress: () => void refetch() };
  return (
    <Dialog title={props.label} onClose={props.onClose}>
      {isError ? (
        <Banner tone="warning" message={MODULE_LOAD_FAILURE_MESSAGE} action={retryAction} />
      ) : (
        <LoadingState />
      )}
    </Dialog>
  );
}
