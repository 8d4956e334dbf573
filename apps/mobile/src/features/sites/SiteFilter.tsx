import { hasPermission } from '@trm/domain/members/permissions';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { FilterSelect } from '../../ui/SelectField';
import { actorAtom } from '../sync/records';
import { sortedSitesAtom, toSiteOption } from './site-options';

/** The sites by which the member can usefully filter. Closed ones are included, for their history. */
const filterableSitesAtom = atom((get) => {
  const actor = get(actorAtom);
  const sites = get(sortedSitesAtom);
  if (hasPermission(actor, 'reviewTasks')) return sites;
  const ownSites = sites.filter(({ id, leadId }) => leadId === actor.id || actor.siteIds.includes(id));
  return ownSites.length > 1 ? ownSites : [];
});

interface SiteFilterProps {
  value: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

/** Renders nothing in an organisation without sites. */
export function SiteFilter(props: SiteFilterProps): ReactNode {
  const sites = useAtomValue(filterableSitesAtom);
  if (sites.length === 0) return null;
  const options = [{ value: undefined, label: 'All sites' }, ...sites.map(toSiteOption)];
  return <FilterSelect<string | undefined> {...props} label="Site" options={options} />;
}
