import type { Mapping, SavedMapping } from '@trm/domain/imports/mapping';
import type { MappingChoice } from '@trm/domain/imports/mapping-choice';
import type { ImportBatch, SourceTable } from '@trm/domain/imports/schemas';
import { useMemo, useState, type ReactNode } from 'react';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { GuardedActionBar } from '../../../../ui/GuardedActionBar';
import { FormError, useAction } from '../../../../ui/input-form';
import { ErrorState, LoadingState } from '../../../../ui/states';
import { useIsOffline } from '../../../sync/client';
import { NeedsConnectionBanner } from '../../../sync/OnlineActionBar';
import { StepScreen } from '../StepScreen';
import { DateOrderQuestion } from './DateOrderQuestion';
import { DuplicatesWarning } from './DuplicatesWarning';
import { useImportRequests } from './import-requests';
import { listPreviewRows } from './preview-rows';
import { PreviewTable } from './PreviewTable';
import { SaveMappingButton } from './SaveMappingButton';

interface PreviewStepProps {
  fileName: string;
  table: SourceTable;
  choice: MappingChoice;
  savedMapping: SavedMapping | undefined;
  onChange: (choice: MappingChoice) => void;
  onBack: () => void;
  onStarted: (batch: ImportBatch) => void;
}

export function PreviewStep({
  fileName,
  table,
  choice,
  savedMapping,
  onChange,
  onBack,
  onStarted,
}: PreviewStepProps): ReactNode {
  const { mapping } = choice;
  const isOffline = useIsOffline();
  const [skipDuplicates, setSkipDuplicates] = useState(true);
  const input = useMemo(() => ({ ...table, mapping, skipDuplicates }), [table, mapping, skipDuplicates]);
  const { previewQuery, startBatch } = useImportRequests(input);
  const { data: preview, error, isFetching, refetch } = previewQuery;
  const generation = useAction(async () => onStarted(await startBatch(fileName, savedMapping)));
  const changeMapping = (changes: Partial<Mapping>): void =>
    onChange({ ...choice, mapping: { ...mapping, ...changes } });

  const renderPreview = (): ReactNode => {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!preview || ('question' in preview && isFetching)) return <LoadingState />;
    if ('question' in preview) {
      return <DateOrderQuestion sample={preview.sample} onAnswer={(dateOrder) => changeMapping({ dateOrder })} />;
    }
    return (
      <PreviewTable
        rows={listPreviewRows(input, preview)}
        onMatchAssignee={(text, memberId) => {
          const otherMatches = mapping.assigneeMatches.filter((match) => match.text !== text);
          changeMapping({ assigneeMatches: [...otherMatches, { text, memberId }] });
        }}
      >
        <Banner
          tone="neutral"
          message={savedMapping ? `${fileName}, with the mapping “${savedMapping.name}”` : fileName}
          action={{ label: 'Edit mapping', onPress: onBack }}
        />
        {preview.duplicates && (
          <DuplicatesWarning duplicates={preview.duplicates} value={skipDuplicates} onChange={setSkipDuplicates} />
        )}
      </PreviewTable>
    );
  };

  const hasTasks = preview !== undefined && 'tasks' in preview && preview.tasks.length > 0;
  return (
    <StepScreen
      step="preview"
      layout="fill"
      onBack={onBack}
      footer={
        // Generate appears where the previous step's Next was.
        <GuardedActionBar notice={isOffline ? <NeedsConnectionBanner /> : <FormError form={generation} />}>
          <SaveMappingButton
            mapping={mapping}
            savedMapping={savedMapping}
            onSaved={(savedMappingId) => onChange({ mapping, savedMappingId })}
          />
          <Button
            variant="primary"
            label="Generate"
            loading={generation.isSubmitting || isFetching}
            disabled={isOffline || !hasTasks}
            onPress={generation.submit}
          />
        </GuardedActionBar>
      }
    >
      {renderPreview()}
    </StepScreen>
  );
}
