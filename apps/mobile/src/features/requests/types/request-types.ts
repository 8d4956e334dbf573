import { sortBy } from 'es-toolkit';
import { atom } from 'jotai';
import { tableAtoms } from '../../sync/records';

/** In order of creation, which the server's ids follow, with archived types last. */
export const sortedRequestTypesAtom = atom((get) =>
  sortBy([...get(tableAtoms.requestType).values()], ['archived', 'id']),
);
