import type { StoredSchedule } from '@trm/domain/schedules/planning';
import type { JsonColumn } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    schedules: Omit<StoredSchedule, 'taskDraft' | 'lastRunDates'> & {
      taskDraft: JsonColumn<StoredSchedule['taskDraft']>;
      lastRunDates: JsonColumn<StoredSchedule['lastRunDates']>;
    };
  }
}
