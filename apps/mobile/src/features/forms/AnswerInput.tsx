import Flag from '@lucide/icons/icons/flag';
import { isUnexpectedAnswer } from '@trm/domain/forms/answers';
import { MAX_COMMENT_LENGTH, type Answer } from '@trm/domain/forms/schemas';
import type { ReactNode } from 'react';
import { match } from 'ts-pattern';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CheckboxGroupField, RadioField, type Option } from '../../ui/choices';
import { DateField } from '../../ui/date-fields';
import { Column, Row } from '../../ui/layout';
import { NumberField, TextField } from '../../ui/TextField';
import { PhotoField } from '../photos/PhotoField';
import { describeExpectation, describeRange } from './answer-text';
import { getAnswer, type FormEntry } from './form-entries';

export const YES_NO_OPTIONS: Option<boolean>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface AnswerInputProps {
  entry: FormEntry;
  error: string | undefined;
  onChange: (update: (entry: FormEntry) => FormEntry) => void;
}

function toList(input: Answer | null): string[] {
  return Array.isArray(input) ? input : [];
}

function TypedInput({ entry: { field, input }, error, onChange }: AnswerInputProps): ReactNode {
  const frameProps = { label: field.label, isRequired: field.mandatory, error };
  const text = typeof input === 'string' ? input : '';
  const options = field.options.map((option) => ({ value: option, label: option }));
  const setInput = (newInput: Answer | null): void => onChange((entry) => ({ ...entry, input: newInput }));
  // Tapping the chosen option again clears an optional answer.
  const chooseOption = (option: Answer): void => setInput(option === input && !field.mandatory ? null : option);

  return match(field.type)
    .with('text', () => <TextField {...frameProps} multiline value={text} onChange={setInput} />)
    .with('number', () => (
      <NumberField
        {...frameProps}
        hint={describeRange(field.min, field.max)}
        allowsNegative={field.min === null || field.min < 0}
        value={text}
        onChange={setInput}
      />
    ))
    .with('date', () => (
      <>
        <DateField {...frameProps} value={text} onChange={setInput} />
        {text !== '' && !field.mandatory && (
          <Row>
            <Button variant="text" label="Clear date" onPress={() => setInput(null)} />
          </Row>
        )}
      </>
    ))
    .with('single_choice', () => (
      <RadioField<Answer> {...frameProps} options={options} value={input} onChange={chooseOption} />
    ))
    .with('multi_choice', () => (
      <CheckboxGroupField {...frameProps} options={options} value={toList(input)} onChange={setInput} />
    ))
    .with('yes_no', () => (
      <RadioField<Answer> {...frameProps} options={YES_NO_OPTIONS} value={input} onChange={chooseOption} />
    ))
    .with('photo', () => (
      <PhotoField
        {...frameProps}
        fieldId={field.id}
        paths={toList(input)}
        onChange={(update) => onChange((entry) => ({ ...entry, input: update(toList(entry.input)) }))}
      />
    ))
    .exhaustive();
}

/** The input for one field of a form, with a note once its answer is outside what the template expects. */
export function AnswerInput(props: AnswerInputProps): ReactNode {
  const { entry, onChange } = props;
  return (
    <Column gap="sm">
      <TypedInput {...props} />
      {isUnexpectedAnswer(entry.field, getAnswer(entry)) && (
        <>
          <Banner
            tone="warning"
            icon={Flag}
            message={`Expected ${describeExpectation(entry.field)}. You can still submit this, and it will be flagged.`}
          />
          <TextField
            label={`Note about ${entry.field.label}`}
            placeholder="What did you find, and what did you do?"
            multiline
            maxLength={MAX_COMMENT_LENGTH}
            value={entry.note}
            onChange={(note) => onChange((currentEntry) => ({ ...currentEntry, note }))}
          />
        </>
      )}
    </Column>
  );
}
