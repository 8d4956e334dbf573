import type { FormNotes, FormResponse, FormValues } from '@trm/domain/forms/schemas';
import type { StatusEvent } from '@trm/domain/history/events';
import type { GeneratedAlways } from 'kysely';
import type { JsonColumn } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    statusEvents: StatusEvent & { orgId: string; historyIndex: number };
    responses: Omit<FormResponse, 'values' | 'notes'> & {
      orgId: string;
      parentId: GeneratedAlways<string>;
      values: JsonColumn<FormValues>;
      notes: JsonColumn<FormNotes>;
    };
  }
}
