import type { Mapping, SavedMapping } from '@trm/domain/imports/mapping';
import {
  findKnownMapping,
  lastImportSchema,
  proposeMapping,
  type LastImport,
  type MappingChoice,
} from '@trm/domain/imports/mapping-choice';
import type { SourceTable } from '@trm/domain/imports/schemas';
import { readJson } from '@trm/sync/storage';
import { attempt } from 'es-toolkit';
import { useMemo } from 'react';
import { useServices } from '../../../services';
import { toCalendarDate } from '../../../ui/locale';
import { useActor, useTable } from '../../sync/records';

const LAST_IMPORT_KEY = 'last-import';

export interface MappingMemory {
  knownMappings: Mapping[];
  findMapping: (table: SourceTable) => MappingChoice | undefined;
  proposeMapping: (table: SourceTable) => MappingChoice;
  storeLastImport: (lastImport: LastImport) => void;
}

/** Combines the organisation's `savedMappings` with the member's last import on this device. */
export function useMappingMemory(savedMappings: SavedMapping[]): MappingMemory {
  const { openStore } = useServices();
  const { id: memberId, orgId } = useActor();
  const members = useTable('member');
  const sites = useTable('site');
  const templates = useTable('template');
  const store = useMemo(() => openStore(`imports.${memberId}.${orgId}`), [openStore, memberId, orgId]);
  const lastImport = useMemo(() => lastImportSchema.safeParse(readJson(store, LAST_IMPORT_KEY)).data, [store]);

  return {
    knownMappings: lastImport ? [lastImport.mapping, ...savedMappings] : savedMappings,
    findMapping: ({ headers }) => findKnownMapping(headers, savedMappings, lastImport),
    proposeMapping: (table) =>
      proposeMapping(table, lastImport, {
        members: [...members.values()],
        sites: [...sites.values()],
        templates: [...templates.values()],
        today: toCalendarDate(new Date()),
      }),
    // Full storage must not fail an import that has succeeded.
    storeLastImport: (value) => void attempt(() => store.set(LAST_IMPORT_KEY, JSON.stringify(value))),
  };
}
