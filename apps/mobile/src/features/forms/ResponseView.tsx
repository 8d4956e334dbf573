import Flag from '@lucide/icons/icons/flag';
import type { FormField, FormResponse } from '@trm/domain/forms/schemas';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { describeExpectation, formatAnswer } from './answer-text';
import { useRenderedFieldCount } from './use-rendered-field-count';

/** A label, one line of text and the gap to the next answer. */
const MIN_ANSWER_HEIGHT = 62;

type ShownResponse = Pick<FormResponse, 'values' | 'notes' | 'flaggedFieldIds'>;

function AnswerView({ field, response }: { field: FormField; response: ShownResponse }): ReactNode {
  const answer = response.values[field.id];
  const text = formatAnswer(field, answer);
  return (
    <Column gap="xs" role="group" aria-label={field.label}>
      <Text variant="bodyMedium" tone="faint">
        {field.label}
      </Text>
      {field.type === 'photo' && Array.isArray(answer) ? (
        <Row wrap>
          {answer.map((path, index) => (
            <PhotoThumbnail key={path} path={path} label={`${field.label}, photo ${index + 1}`} />
          ))}
        </Row>
      ) : (
        <Text selectable variant={text ? 'titleMedium' : 'bodyLarge'} tone={text ? undefined : 'faint'}>
          {text || 'Not answered'}
        </Text>
      )}
      {response.flaggedFieldIds.includes(field.id) && (
        <Banner
          tone="warning"
          icon={Flag}
          title={`Expected ${describeExpectation(field)}`}
          message={response.notes[field.id] ?? 'No note was added.'}
        />
      )}
    </Column>
  );
}

/** A submitted form, read-only. */
export function ResponseView({
  fields,
  response,
}: {
  fields: readonly FormField[];
  response: ShownResponse;
}): ReactNode {
  const renderedCount = useRenderedFieldCount(fields.length, MIN_ANSWER_HEIGHT);
  return (
    <Column>
      {fields.slice(0, renderedCount).map((field) => (
        <AnswerView key={field.id} field={field} response={response} />
      ))}
    </Column>
  );
}
