import { groupBy, orderBy } from 'es-toolkit';
import { getPinnedVersionId, type Answer, type TemplatePin, type TemplateVersion } from '../forms/schemas';
import type { AnswerColumn, ResultResponse } from './schemas';

/** `versions` belong to one template, newest first. */
function buildTemplateColumns(versions: readonly TemplateVersion[], includesTemplateName: boolean): AnswerColumn[] {
  const [newestVersion] = versions;
  const prefix = includesTemplateName && newestVersion ? `${newestVersion.name}: ` : '';
  const columnsById = new Map<string, AnswerColumn>();
  for (const version of versions) {
    const suffix = version === newestVersion ? '' : ` (until version ${version.version})`;
    for (const { id: fieldId, label, type } of version.fields) {
      const id = `${version.templateId}:${fieldId}:${type}`;
      const column = columnsById.get(id) ?? { id, label: prefix + label + suffix, fieldId, type, versionIds: [] };
      column.versionIds.push(version.id);
      columnsById.set(id, column);
    }
  }
  return [...columnsById.values()];
}

/**
 * Returns one column per question in `versions`. A renamed field keeps its column, under its newest label.
 * A field whose type changed has a column per type. Removed fields follow the current ones.
 */
export function buildAnswerColumns(versions: Iterable<TemplateVersion>): AnswerColumn[] {
  const newestFirst = orderBy([...versions], ['version', 'templateId'], ['desc', 'asc']);
  const templates = Object.values(groupBy(newestFirst, ({ templateId }) => templateId));
  return orderBy(templates, [([newestVersion]) => newestVersion?.name], ['asc']).flatMap((templateVersions) =>
    buildTemplateColumns(templateVersions, templates.length > 1),
  );
}

/** A task or a request with its latest response. */
export type AnsweredRecord = TemplatePin & { response: ResultResponse | null };

export interface ColumnAnswer {
  value: Answer;
  isFlagged: boolean;
  note: string | undefined;
}

/** Returns undefined if `record` was not asked the column's question, or did not answer it. */
export function findColumnAnswer(record: AnsweredRecord, column: AnswerColumn): ColumnAnswer | undefined {
  const { response } = record;
  const { fieldId, versionIds } = column;
  const value = response?.values[fieldId] ?? null;
  if (!response || value === null || !versionIds.includes(getPinnedVersionId(record) ?? '')) return undefined;
  return { value, isFlagged: response.flaggedFieldIds.includes(fieldId), note: response.notes[fieldId] };
}
