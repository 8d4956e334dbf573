import type { Site } from '@trm/domain/sites/schemas';

declare module '../db/tables' {
  interface Tables {
    sites: Omit<Site, 'memberIds'>;
  }
}
