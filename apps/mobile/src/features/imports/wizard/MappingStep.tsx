import { parseInput } from '@trm/domain/errors';
import { fitsHeaders } from '@trm/domain/imports/columns';
import { mappingSchema, type SavedMapping } from '@trm/domain/imports/mapping';
import { assertMappingComplete, type MappingChoice } from '@trm/domain/imports/mapping-choice';
import { describeColumns } from '@trm/domain/imports/proposal';
import type { SourceTable } from '@trm/domain/imports/schemas';
import { useMemo, type ReactNode } from 'react';
import { useInputForm } from '../../../ui/input-form';
import { SelectField } from '../../../ui/SelectField';
import { OnlineActionBar } from '../../sync/OnlineActionBar';
import { MappingFields } from './MappingFields';
import { StepScreen, type Step } from './StepScreen';

interface MappingStepProps {
  table: SourceTable;
  initialChoice: MappingChoice;
  savedMappings: readonly SavedMapping[];
  /** Called with undefined to start again from a proposal. */
  onSelectSavedMapping: (savedMapping: SavedMapping | undefined) => void;
  onLeave: (step: Step, choice: MappingChoice) => void;
}

export function MappingStep({
  table,
  initialChoice,
  savedMappings,
  onSelectSavedMapping,
  onLeave,
}: MappingStepProps): ReactNode {
  const columns = useMemo(() => describeColumns(table), [table]);
  const savedMappingOptions = useMemo(
    () =>
      savedMappings
        .filter((mapping) => fitsHeaders(mapping, table.headers))
        .map(({ id, name }) => ({ value: id, label: name })),
    [savedMappings, table],
  );
  const form = useInputForm({
    initialValues: initialChoice.mapping,
    onSubmit: (values) => {
      const mapping = parseInput(mappingSchema, values);
      assertMappingComplete(mapping, table.headers);
      return mapping;
    },
    onSuccess: (mapping) => onLeave('preview', { ...initialChoice, mapping }),
  });

  return (
    <StepScreen
      step="mapping"
      onBack={() => onLeave('file', { ...initialChoice, mapping: form.values })}
      footer={<OnlineActionBar form={form} submitLabel="Next" />}
    >
      {savedMappingOptions.length > 0 && (
        <SelectField<string | null>
          label="Saved mapping"
          options={[{ value: null, label: 'None' }, ...savedMappingOptions]}
          value={initialChoice.savedMappingId}
          onChange={(mappingId) => onSelectSavedMapping(savedMappings.find(({ id }) => id === mappingId))}
        />
      )}
      <MappingFields form={form} columns={columns} />
    </StepScreen>
  );
}
