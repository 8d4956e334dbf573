import { hasUsedColumns } from '@trm/domain/imports/columns';
import { toMappingChoice, type MappingChoice } from '@trm/domain/imports/mapping-choice';
import type { ImportBatch, SourceTable } from '@trm/domain/imports/schemas';
import { DEFAULT_LEGACY_ENCODING } from '@trm/spreadsheet/csv/encodings';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { LoadingState } from '../../../ui/states';
import { useSavedMappings } from '../mappings/saved-mappings';
import { FileStep } from './FileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './preview/PreviewStep';
import { ResultStep } from './ResultStep';
import { hasEncodingQuestion, type Source } from './source';
import type { Step } from './StepScreen';
import { useMappingMemory } from './use-mapping-memory';

/** Records the encoding of `source` in the mapping, so that it is remembered with it. */
function addEncoding({ mapping, savedMappingId }: MappingChoice, source: Source): MappingChoice {
  const encoding = hasEncodingQuestion(source) ? DEFAULT_LEGACY_ENCODING : (source.file.encoding ?? mapping.encoding);
  return { mapping: { ...mapping, encoding }, savedMappingId };
}

export default function WizardScreen(): ReactNode {
  const { items: savedMappings, isLoading } = useSavedMappings();
  const memory = useMappingMemory(savedMappings);
  const [step, setStep] = useState<Step>('file');
  const [source, setSource] = useState<Source | null>(null);
  const [choice, setChoice] = useState<MappingChoice | null>(null);
  const [startedBatch, setStartedBatch] = useState<ImportBatch | null>(null);

  const openStep = (newStep: Step, newChoice: MappingChoice): void => {
    setStep(newStep);
    setChoice(newChoice);
  };

  const handleOpenFile = (newSource: Source): void => {
    setSource(newSource);
    const knownChoice = newSource.table && memory.findMapping(newSource.table);
    if (knownChoice && !choice && !hasEncodingQuestion(newSource))
      openStep('preview', addEncoding(knownChoice, newSource));
  };

  const openMappingStep = (): void => {
    if (!source?.table) return;
    // Edits survive a return to the first step, unless the new table lacks their columns.
    const editedChoice = choice && hasUsedColumns(choice.mapping, source.table.headers) ? choice : undefined;
    const newChoice = editedChoice ?? memory.findMapping(source.table) ?? memory.proposeMapping(source.table);
    openStep('mapping', addEncoding(newChoice, source));
  };

  const renderMappedStep = (currentSource: Source, table: SourceTable, currentChoice: MappingChoice): ReactNode =>
    step === 'mapping' ? (
      <MappingStep
        key={currentChoice.savedMappingId}
        table={table}
        initialChoice={currentChoice}
        savedMappings={savedMappings}
        onSelectSavedMapping={(savedMapping) =>
          setChoice(
            addEncoding(savedMapping ? toMappingChoice(savedMapping) : memory.proposeMapping(table), currentSource),
          )
        }
        onLeave={openStep}
      />
    ) : (
      <PreviewStep
        fileName={currentSource.file.name}
        table={table}
        choice={currentChoice}
        savedMapping={savedMappings.find(({ id }) => id === currentChoice.savedMappingId)}
        onChange={setChoice}
        onBack={() => setStep('mapping')}
        onStarted={(batch) => {
          memory.storeLastImport({ ...currentChoice, headers: table.headers });
          setStartedBatch(batch);
        }}
      />
    );

  if (startedBatch) return <ResultStep startedBatch={startedBatch} />;
  if (isLoading && !source) return <LoadingState />;
  return (
    <>
      {step !== 'file' && source?.table && choice ? (
        renderMappedStep(source, source.table, choice)
      ) : (
        <FileStep
          source={source}
          knownMappings={memory.knownMappings}
          onOpen={handleOpenFile}
          onChange={setSource}
          onNext={openMappingStep}
        />
      )}
      <DiscardGuard hasUnsavedChanges={choice !== null} />
    </>
  );
}
