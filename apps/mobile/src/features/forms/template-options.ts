import { atom } from 'jotai';
import type { Option } from '../../ui/choices';
import { formatCount } from '../../ui/locale';
import { tableAtoms } from '../sync/records';

export const sortedTemplatesAtom = atom((get) =>
  [...get(tableAtoms.template).values()].sort((left, right) => left.name.localeCompare(right.name)),
);

/** The templates that new work can use. */
export const templateOptionsAtom = atom((get): Option<string>[] =>
  get(sortedTemplatesAtom)
    .filter(({ archived }) => !archived)
    .map(({ id, name, fields }) => ({ value: id, label: name, description: formatCount(fields.length, 'field') })),
);
