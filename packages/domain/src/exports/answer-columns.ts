import type { Answer, FieldType } from '../forms/schemas';
import { findColumnAnswer, type AnsweredRecord } from '../results/columns';
import type { AnswerColumn } from '../results/schemas';
import { toTypedCell, type ExportCell, type ExportColumn } from './cells';

/** What the columns of an export depend on. */
export interface ExportLayout {
  answerColumns: readonly AnswerColumn[];
  timeZone: string;
  /** The web app's address, for links to records. */
  appUrl: string;
}

export function toAnswerCell(type: FieldType, answer: Answer | undefined): ExportCell {
  if (answer === undefined) return null;
  if (typeof answer === 'number') return answer;
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  if (typeof answer === 'string') return type === 'date' ? toTypedCell('date', answer) : answer;
  if (type === 'photo') return answer.length === 1 ? '1 photo' : `${answer.length} photos`;
  return answer.join(', ');
}

function describeFlaggedAnswers(record: AnsweredRecord, columns: readonly AnswerColumn[]): string | null {
  if (!record.response?.flaggedFieldIds.length) return null;
  const descriptions = columns.flatMap((column) => {
    const answer = findColumnAnswer(record, column);
    if (!answer?.isFlagged) return [];
    return answer.note ? `${column.label}: ${answer.note}` : column.label;
  });
  return descriptions.join(' | ');
}

/** A column per question, then one that names the flagged answers with their notes. */
export function buildResponseColumns(answerColumns: readonly AnswerColumn[]): ExportColumn<AnsweredRecord>[] {
  return [
    ...answerColumns.map((column) => ({
      header: column.label,
      getCell: (record: AnsweredRecord) => toAnswerCell(column.type, findColumnAnswer(record, column)?.value),
    })),
    { header: 'Flagged answers', getCell: (record) => describeFlaggedAnswers(record, answerColumns) },
  ];
}

/** Photos and history need a session, so each row links to its record in the app. */
export function createLinkColumn(appUrl: string, resource: 'tasks' | 'requests'): ExportColumn<{ id: string }> {
  const resourceUrl = new URL(`/${resource}/`, appUrl).href;
  return { header: 'Link', getCell: ({ id }) => resourceUrl + id };
}
