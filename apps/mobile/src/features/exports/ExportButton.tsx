import Download from '@lucide/icons/icons/download';
import type { ExportFormat } from '@trm/domain/exports/formats';
import type { QueryParameters } from '@trm/sync/api-client';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { RadioField, type Option } from '../../ui/choices';
import { Dialog } from '../../ui/Dialog';
import { FormError, SubmitButton, useInputForm } from '../../ui/input-form';
import { useIsOffline, useSyncClient } from '../sync/client';
import { NeedsConnectionBanner } from '../sync/OnlineActionBar';
import { fetchExport } from './fetch-export';
import { saveExport } from './save-export';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];
const INITIAL_VALUES: { format: ExportFormat } = { format: 'xlsx' };

interface ExportProps {
  label: string;
  /** Relative to `/orgs/{orgId}`. */
  path: string;
  query?: QueryParameters;
}

function ExportDialog({ label, path, query, onClose }: ExportProps & { onClose: () => void }): ReactNode {
  const { api } = useSyncClient();
  const isOffline = useIsOffline();
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const form = useInputForm({
    initialValues: INITIAL_VALUES,
    onSubmit: async ({ format }) => {
      abortControllerRef.current = new AbortController();
      await saveExport(await fetchExport(api, { path, query, format, signal: abortControllerRef.current.signal }));
    },
    onSuccess: onClose,
  });

  return (
    <Dialog title={label} onClose={onClose} actions={<SubmitButton form={form} label="Export" disabled={isOffline} />}>
      <RadioField {...form.bindField('format')} label="Format" options={FORMAT_OPTIONS} />
      {isOffline ? <NeedsConnectionBanner /> : <FormError form={form} />}
    </Dialog>
  );
}

/** Asks for a format, then downloads the export in a browser or shares it on a device. */
export function ExportButton({ variant, ...props }: ExportProps & Pick<ButtonProps, 'variant'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} label={props.label} icon={Download} onPress={() => setIsOpen(true)} />
      {isOpen && <ExportDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
