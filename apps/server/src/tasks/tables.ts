import type { TaskSummary } from '@trm/domain/tasks/schemas';

declare module '../db/tables' {
  interface Tables {
    tasks: TaskSummary;
  }
}
