import { atom } from 'jotai';
import type { Option } from '../../ui/choices';
import { tableAtoms } from '../sync/records';

export const sortedSitesAtom = atom((get) =>
  [...get(tableAtoms.site).values()].sort((left, right) =>
    left.name.localeCompare(right.name, undefined, { numeric: true }),
  ),
);

export const siteOptionsAtom = atom((get): Option<string>[] =>
  get(sortedSitesAtom).map(({ id, name, code }) => ({ value: id, label: name, description: code })),
);
