import { buildRequestColumns, type ExportedRequest } from '@trm/domain/exports/request-columns';
import type { RequestFilter } from '@trm/domain/requests/schemas';
import { isAnyOf } from '../db/expressions';
import type { ReadContext } from '../db/selection';
import { matchesRequestFilter } from '../requests/filters';
import { selectVisibleRequests } from '../requests/queries';
import { applySearch } from '../requests/search';
import { selectLatestResponse } from '../results/queries';
import { loadExportLayout, loadExportSelection, loadRecordPages, selectName, type ExportContext } from './queries';
import { buildExportTable, type ExportTable } from './table';

function loadExportedRequests(context: ReadContext, ids: readonly string[]): Promise<ExportedRequest[]> {
  return selectVisibleRequests(context)
    .selectAll('requests')
    .select([
      selectName(context, 'requestTypes', 'requests.typeId').as('typeName'),
      selectName(context, 'members', 'requests.requesterId').as('requesterName'),
      selectName(context, 'members', 'requests.approverId').as('approverName'),
      selectName(context, 'members', 'requests.decidedById').as('deciderName'),
      selectLatestResponse('requests').as('response'),
    ])
    .where(isAnyOf('requests.id', ids))
    .execute();
}

export async function buildRequestExport(context: ExportContext, filter: RequestFilter): Promise<ExportTable> {
  const filteredRequests = selectVisibleRequests(context).where(matchesRequestFilter(filter));
  const requests = applySearch(filteredRequests, context.actor.orgId, filter.search)
    .select(['id', 'templateId', 'templateVersion'])
    .orderBy('createdAt')
    .orderBy('id');
  const { ids, pins } = await loadExportSelection(context, requests);
  const columns = buildRequestColumns(await loadExportLayout(context, pins));
  const pages = loadRecordPages(ids, (pageIds) => loadExportedRequests(context, pageIds));
  return buildExportTable('Requests', columns, pages);
}
