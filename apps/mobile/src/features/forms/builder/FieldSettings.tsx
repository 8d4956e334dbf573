import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import { Checkbox, CheckboxGroupField, RadioField } from '../../../ui/choices';
import type { FieldBinding } from '../../../ui/input-form';
import { Column, layoutStyles, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { NumberField, TextField } from '../../../ui/TextField';
import { YES_NO_OPTIONS } from '../AnswerInput';
import { listOptions, type BoundName, type FieldDraft } from './field-drafts';

const FLAG_HINT = 'Any other answer is accepted, asks for a note and flags the task.';

export interface FieldSettingsProps {
  draft: FieldDraft;
  getError: (name: keyof FieldDraft) => string | undefined;
  onChange: (draft: FieldDraft) => void;
}

export function FieldSettings({ draft, getError, onChange }: FieldSettingsProps): ReactNode {
  const bindSetting = <Name extends keyof FieldDraft>(name: Name): FieldBinding<FieldDraft[Name]> => ({
    value: draft[name],
    error: getError(name),
    onChange: (value) => onChange({ ...draft, [name]: value }),
  });

  const renderRange = (labels: [BoundName, string][], hint: string): ReactNode => (
    <Column gap="xs">
      <Row gap="md" style={layoutStyles.alignTop}>
        {labels.map(([name, label]) => (
          <Column key={name} fill>
            <NumberField {...bindSetting(name)} label={label} allowsNegative />
          </Column>
        ))}
      </Row>
      <Text variant="bodyMedium" tone="faint">
        {hint}
      </Text>
    </Column>
  );

  return (
    <Column gap="md">
      <TextField {...bindSetting('label')} label="Label" placeholder="What should be filled in?" />
      <Checkbox {...bindSetting('mandatory')} label="Mandatory" />
      {match(draft.type)
        .with('number', () => (
          <>
            {renderRange(
              [
                ['min', 'Minimum'],
                ['max', 'Maximum'],
              ],
              'An answer outside these can’t be submitted.',
            )}
            {renderRange(
              [
                ['expectedMin', 'Expected from'],
                ['expectedMax', 'Expected up to'],
              ],
              FLAG_HINT,
            )}
          </>
        ))
        .with('single_choice', 'multi_choice', () => {
          const options = uniq(listOptions(draft)).map((option) => ({ value: option, label: option }));
          return (
            <>
              <TextField {...bindSetting('options')} label="Options" hint="One on each line" multiline />
              {options.length > 0 && (
                <CheckboxGroupField
                  {...bindSetting('expectedOptions')}
                  label="Expected answers"
                  hint={`Optional. ${FLAG_HINT}`}
                  options={options}
                />
              )}
            </>
          );
        })
        .with('yes_no', () => (
          <RadioField
            {...bindSetting('expectedAnswer')}
            label="Expected answer"
            hint={FLAG_HINT}
            options={[{ value: null, label: 'Either' }, ...YES_NO_OPTIONS]}
          />
        ))
        .with('text', 'date', 'photo', () => null)
        .exhaustive()}
    </Column>
  );
}
