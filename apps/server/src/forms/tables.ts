import type { FormField } from '@trm/domain/forms/schemas';
import type { JsonColumn } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    templates: { orgId: string; id: string; version: number; archived: boolean; updatedAt: string };
    templateVersions: {
      orgId: string;
      templateId: string;
      version: number;
      name: string;
      fields: JsonColumn<FormField[]>;
    };
  }
}
