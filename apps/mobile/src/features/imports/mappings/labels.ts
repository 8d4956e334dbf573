import type { DateOrder, MappedField } from '@trm/domain/imports/mapping';

export const FIELD_LABELS: Record<MappedField, string> = {
  title: 'Title',
  description: 'Description',
  assignee: 'Assignee',
  dueDate: 'Due date',
  dueTime: 'Due time',
  template: 'Template',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first' };
