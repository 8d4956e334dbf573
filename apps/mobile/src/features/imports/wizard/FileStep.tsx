import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import { useMutation } from '@tanstack/react-query';
import type { Mapping } from '@trm/domain/imports/mapping';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Fact } from '../../../ui/Facts';
import { ActionBar } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { useIsOffline } from '../../sync/client';
import { NeedsConnectionBanner } from '../../sync/OnlineActionBar';
import { SampleTable } from './SampleTable';
import { openSource, pickFile, readSource, type Source } from './source';
import { SourceFields } from './SourceFields';
import { StepScreen } from './StepScreen';

interface FileStepProps {
  source: Source | null;
  knownMappings: readonly Mapping[];
  /** Called with a newly picked file. */
  onOpen: (source: Source) => void;
  onChange: (source: Source) => void;
  onNext: () => void;
}

export function FileStep({ source, knownMappings, onOpen, onChange, onNext }: FileStepProps): ReactNode {
  const isOffline = useIsOffline();
  const reading = useMutation({ mutationFn: (readFile: () => Promise<void>) => readFile() });
  const error = reading.error ?? source?.error;

  const chooseFile = async (): Promise<void> => {
    const file = await pickFile();
    if (file) onOpen(await openSource(file, knownMappings));
  };

  return (
    <StepScreen
      step="file"
      footer={
        <ActionBar notice={isOffline && <NeedsConnectionBanner />}>
          <Button
            variant={source ? 'secondary' : 'primary'}
            label={source ? 'Choose another file' : 'Choose file'}
            loading={reading.isPending}
            disabled={isOffline}
            onPress={() => reading.mutate(chooseFile)}
          />
          {source && (
            <Button variant="primary" label="Next" disabled={!source.table || reading.isPending} onPress={onNext} />
          )}
        </ActionBar>
      }
    >
      {error && <Banner tone="danger" message={error.message} />}
      {source ? (
        <>
          <Fact label="File" value={source.file.name} />
          <SourceFields
            source={source}
            knownMappings={knownMappings}
            onChange={onChange}
            onChangeEncoding={(encoding) =>
              reading.mutate(async () => onChange(await readSource(source.file, knownMappings, encoding)))
            }
          />
          {source.table && <SampleTable table={source.table} />}
        </>
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title="One task for each row"
          message="Choose an .xlsx or .csv file just as your till exported it. It needs a header row, and can have up to 1,000 rows and 5 MB."
        />
      )}
    </StepScreen>
  );
}
