import type { Site } from '@trm/domain/sites/schemas';
import { atom } from 'jotai';
import type { Option } from '../../ui/choices';
import { tableAtoms } from '../sync/records';

export const sortedSitesAtom = atom((get) =>
  [...get(tableAtoms.site).values()].sort((left, right) =>
    left.name.localeCompare(right.name, undefined, { numeric: true }),
  ),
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
