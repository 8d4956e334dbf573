import { capitalize } from 'es-toolkit';
import type { RequestSummary } from '../requests/schemas';
import type { AnsweredRecord } from '../results/columns';
import { buildResponseColumns, createLinkColumn, type ExportLayout } from './answer-columns';
import { appendColumns, createInstantColumn, toTypedCell, type ExportColumn } from './cells';

export interface ExportedRequest extends RequestSummary, Pick<AnsweredRecord, 'response'> {
  typeName: string | null;
  requesterName: string | null;
  approverName: string | null;
  deciderName: string | null;
}

export function buildRequestColumns({
  answerColumns,
  timeZone,
  appUrl,
}: ExportLayout): ExportColumn<ExportedRequest>[] {
  const columns: ExportColumn<ExportedRequest>[] = [
    { header: 'Type', getCell: (request) => request.typeName },
    { header: 'Requester', getCell: (request) => request.requesterName },
    { header: 'Status', getCell: (request) => capitalize(request.status) },
    { header: 'Amount', getCell: (request) => toTypedCell('decimal', request.amount) },
    { header: 'Currency', getCell: (request) => (request.amount === null ? null : request.currency) },
    { header: 'Start date', getCell: (request) => toTypedCell('date', request.startDate) },
    { header: 'End date', getCell: (request) => toTypedCell('date', request.endDate) },
    createInstantColumn('Requested', timeZone, (request) => request.createdAt),
    { header: 'Approver', getCell: (request) => request.approverName },
    { header: 'Decided by', getCell: (request) => request.deciderName },
    createInstantColumn('Decided', timeZone, (request) => request.decidedAt),
    { header: 'Comment', getCell: (request) => request.comment },
  ];
  return appendColumns(columns, [...buildResponseColumns(answerColumns), createLinkColumn(appUrl, 'requests')]);
}
