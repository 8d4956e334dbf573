import { compareNames } from '@trm/domain/sites/names';
import type { Site } from '@trm/domain/sites/schemas';
import { atom } from 'jotai';
import type { Option } from '../../ui/choices';
import { tableAtoms } from '../sync/records';

export const sortedSitesAtom = atom((get) =>
  [...get(tableAtoms.site).values()].sort((left, right) => compareNames(left.name, right.name)),
);

export function toSiteOption({ id, name, code, closed }: Site): Option<string> {
  return { value: id, label: name, description: closed ? `${code} · Closed` : code };
}

/** The sites that can receive new tasks. */
export const siteOptionsAtom = atom((get) =>
  get(sortedSitesAtom)
    .filter(({ closed }) => !closed)
    .map(toSiteOption),
);
