import Archive from '@lucide/icons/icons/archive';
import MapPin from '@lucide/icons/icons/map-pin';
import Plus from '@lucide/icons/icons/plus';
import UserX from '@lucide/icons/icons/user-x';
import { isAssignable } from '@trm/domain/members/permissions';
import type { Site } from '@trm/domain/sites/schemas';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../ui/Button';
import { ListRow } from '../../ui/list';
import { formatCount } from '../../ui/locale';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { VirtualList } from '../../ui/VirtualList';
import { useMemberName } from '../members/member-names';
import { useRecord } from '../sync/records';
import { sortedSitesAtom } from './site-options';

const NEW_SITE_ACTION = { label: 'New site', icon: Plus, onPress: () => router.push('/settings/sites/new') };

function SiteRow({ site: { id, name, code, leadId, memberIds, closed } }: { site: Site }): ReactNode {
  const lead = useRecord('member', leadId);
  const leadName = useMemberName(leadId);
  const rowProps = { title: name, icon: MapPin, onPress: () => router.push(`/settings/sites/${id}`) };
  if (closed)
    return <ListRow {...rowProps} subtitle={code} trailing={<Tag label="Closed" icon={Archive} tone="neutral" />} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={`${code} · Led by ${leadName} · ${formatCount(memberIds.length, 'member')}`}
      trailing={lead && !isAssignable(lead) ? <Tag label="Needs a lead" icon={UserX} tone="danger" /> : undefined}
    />
  );
}

export function SitesScreen(): ReactNode {
  const sites = sortBy(useAtomValue(sortedSitesAtom), ['closed']);
  return (
    <Screen title="Sites" layout="fill">
      {sites.length === 0 ? (
        <EmptyState
          icon={MapPin}
          title="No sites yet"
          message="With several shops, add each as a site to send one task to all of them and compare them. One shop needs none."
          action={NEW_SITE_ACTION}
        />
      ) : (
        <>
          <VirtualList
            data={sites}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SiteRow site={item} />}
            contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
          />
          <FloatingButton {...NEW_SITE_ACTION} />
        </>
      )}
    </Screen>
  );
}
