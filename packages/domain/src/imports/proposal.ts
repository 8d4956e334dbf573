import { maxBy, meanBy, uniq } from 'es-toolkit';
import { createAssigneeResolver, type Directory } from './assignees';
import { isLabel } from './cell-kinds';
import { listColumnNames, normaliseHeader } from './columns';
import { classifyRows } from './data-rows';
import { parseDateText, parseTimeText } from './date-text';
import type { MappedField, Mapping } from './mapping';
import { RowError } from './row-error';
import type { SourceTable } from './schemas';
import { createTemplateResolver, type ImportTemplate } from './templates';

const SAMPLE_ROW_COUNT = 30;
const MIN_SCORE = 0.5;
// A column of people is preferred to a column of sites.
const SITE_MATCH_SCORE = 0.6;
const CUSTOMER_HEADER = /customer|buyer|billing|shipping|supplier/;

/** Strong evidence for a field, then weak evidence. */
const HEADER_HINTS: Record<MappedField, [RegExp, RegExp]> = {
  title: [/^(task )?title$|^task( name)?$|^(menu |line ?)?(item|product|artikel|article)( name)?$/, /name|description/],
  description: [/description|instruction/, /\b(note|comment|detail)s?\b/],
  assignee: [/assign|staff|employee|cashier|server|team member|responsible/, /e-?mail|owner|\buser\b/],
  dueDate: [/\bdue|deadline|\bby$|expir|fallig/, /date|datum/],
  dueTime: [/due time/, /\btime$/],
  template: [/template/, /^form$|checklist/],
};

export interface Column {
  name: string;
  /** The distinct values in its first data rows. */
  samples: string[];
}

export interface ProposalContext extends Directory {
  templates: readonly ImportTemplate[];
  /** `YYYY-MM-DD`. */
  today: string;
}

export function describeColumns(table: SourceTable): Column[] {
  const sampleRows = classifyRows(table).dataRows.slice(0, SAMPLE_ROW_COUNT);
  return listColumnNames(table.headers).map((name, index) => ({
    name,
    samples: uniq(sampleRows.map(({ cells }) => cells[index]?.trim() ?? '')).filter(Boolean),
  }));
}

function isCustomerColumn({ name }: Column): boolean {
  return CUSTOMER_HEADER.test(normaliseHeader(name));
}

function scoreHeader(field: MappedField, { name }: Column): number {
  const header = normaliseHeader(name);
  const [strongHint, weakHint] = HEADER_HINTS[field];
  if (strongHint.test(header)) return 1;
  return weakHint.test(header) ? MIN_SCORE : 0;
}

/** Proposes a column for each field from headers and contents. Customers' details and past dates are never proposed. */
export function proposeColumns(columns: readonly Column[], context: ProposalContext): Mapping['columns'] {
  const resolveAssignee = createAssigneeResolver(context, []);
  const resolveTemplate = createTemplateResolver(context.templates);
  const proposal: Mapping['columns'] = {};
  const freeColumns = new Set(columns.filter((column) => column.samples.length > 0 && !isCustomerColumn(column)));

  const proposeField = (field: MappedField, scoreCell: (text: string) => number, minCellScore = 0): void => {
    const candidates = [...freeColumns]
      .map((column) => ({ column, cellScore: meanBy(column.samples, scoreCell) }))
      .filter(({ cellScore }) => cellScore >= minCellScore)
      .map(({ column, cellScore }) => ({ column, score: cellScore + scoreHeader(field, column) }));
    const best = maxBy(candidates, ({ score }) => score);
    if (!best || best.score < MIN_SCORE) return;
    proposal[field] = best.column.name;
    freeColumns.delete(best.column);
  };
  const scoreAssignee = (text: string): number => {
    const assignee = resolveAssignee(text);
    if (assignee instanceof RowError) return 0;
    return assignee.site ? SITE_MATCH_SCORE : 1;
  };
  const isUpcomingDate = (text: string): boolean =>
    Object.values(parseDateText(text)?.dates ?? {}).some((date) => typeof date === 'string' && date >= context.today);

  proposeField('assignee', scoreAssignee);
  proposeField('dueDate', (text) => Number(isUpcomingDate(text)), MIN_SCORE);
  if (proposal.dueDate)
    proposeField('dueTime', (text) => Number(/[:m]/i.test(text) && !!parseTimeText(text)), MIN_SCORE);
  proposeField('title', (text) => Number(isLabel(text)));
  proposeField('template', (text) => Number(typeof resolveTemplate(text) === 'string'));
  // The notes and details of a sale or an order hold its customer's messages and links to its receipt.
  if (!columns.some(isCustomerColumn)) proposeField('description', () => 0);
  return proposal;
}
