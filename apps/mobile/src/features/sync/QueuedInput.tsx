import { isUnexpectedAnswer } from '@trm/domain/forms/answers';
import type { QueueEntry } from '@trm/sync/queue-entry';
import type { ReactNode } from 'react';
import { Fact } from '../../ui/Facts';
import { formatCalendarDate } from '../../ui/locale';
import { ResponseView } from '../forms/ResponseView';

/** The properties of an action that hold what the member typed outside a form. */
const TYPED_PROPERTIES = [
  { key: 'description', label: 'Description', formatText: String },
  { key: 'comment', label: 'Comment', formatText: String },
  { key: 'amount', label: 'Amount', formatText: String },
  { key: 'startDate', label: 'From', formatText: formatCalendarDate },
  { key: 'endDate', label: 'To', formatText: formatCalendarDate },
];

function QueuedAnswers({ entry: { command, fields } }: { entry: QueueEntry }): ReactNode {
  if (!('values' in command.action) || fields.length === 0) return null;
  const { values, notes = {} } = command.action;
  const flaggedFieldIds = fields.filter((field) => isUnexpectedAnswer(field, values[field.id])).map(({ id }) => id);
  return <ResponseView fields={fields} response={{ values, notes, flaggedFieldIds }} />;
}

/** Shows what a command carries, from the entry alone: its record may have left the cache. */
export function QueuedInput({ entry }: { entry: QueueEntry }): ReactNode {
  const action: Record<string, unknown> = entry.command.action;
  return (
    <>
      {TYPED_PROPERTIES.map(({ key, label, formatText }) => {
        const text = action[key];
        return typeof text === 'string' && text !== '' && <Fact key={key} label={label} value={formatText(text)} />;
      })}
      <QueuedAnswers entry={entry} />
    </>
  );
}
