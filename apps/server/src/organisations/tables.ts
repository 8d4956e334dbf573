import type { Organisation } from '@trm/domain/organisations/schemas';

declare module '../db/tables' {
  interface Tables {
    organisations: Organisation;
  }
}
