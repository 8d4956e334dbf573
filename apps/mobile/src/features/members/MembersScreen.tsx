import UserPlus from '@lucide/icons/icons/user-plus';
import Users from '@lucide/icons/icons/users';
import { inviteSchema, type Invite, type Member } from '@trm/domain/members/schemas';
import { MAX_PAGE_SIZE } from '@trm/domain/pagination';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../ui/Button';
import { ListHeading, ListRow } from '../../ui/list';
import { ListDetail, type ListSelection } from '../../ui/ListDetail';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { VirtualList } from '../../ui/VirtualList';
import { useServerList } from '../sync/server-data';
import { ServerListFooter } from '../sync/ServerListFooter';
import { InviteRow } from './InviteRow';
import { sortedMembersAtom } from './member-names';
import { MemberDetail } from './MemberDetail';
import { formatRoles } from './RolesField';

type MemberListItem = Member | Invite | { id: string; heading: string; count: number };

function createGroup(heading: string, items: MemberListItem[]): MemberListItem[] {
  return items.length === 0 ? [] : [{ id: heading, heading, count: items.length }, ...items];
}

function MemberList({ openId, onOpen }: ListSelection): ReactNode {
  const [activeMembers, deactivatedMembers] = partition(useAtomValue(sortedMembersAtom), ({ active }) => active);
  const invites = useServerList({ path: '/invites', query: { limit: MAX_PAGE_SIZE }, schema: inviteSchema });

  const renderItem = ({ item }: { item: MemberListItem }): ReactElement => {
    if ('heading' in item) return <ListHeading title={item.heading} count={item.count} />;
    if ('code' in item) return <InviteRow key={item.id} invite={item} />;
    return (
      <ListRow
        title={item.name}
        subtitle={formatRoles(item.roles)}
        isOpen={item.id === openId}
        onPress={() => onOpen(item.id)}
      />
    );
  };

  return (
    <>
      <VirtualList
        data={[
          ...createGroup('Pending invites', invites.items),
          ...createGroup('Active', activeMembers),
          ...createGroup('Deactivated', deactivatedMembers),
        ]}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListFooterComponent={<ServerListFooter list={invites} />}
      />
      <FloatingButton label="Invite" icon={UserPlus} onPress={() => router.push('/settings/members/invite')} />
    </>
  );
}

function getMemberHref(memberId: string): string {
  return `/settings/members/${memberId}`;
}

export function MembersScreen(): ReactNode {
  return (
    <Screen title="Members" layout="fill">
      <ListDetail
        getDetailHref={getMemberHref}
        renderList={(selection) => <MemberList {...selection} />}
        renderDetail={(memberId) => <MemberDetail key={memberId} memberId={memberId} onBack={null} />}
        placeholder={
          <EmptyState
            icon={Users}
            title="Your team"
            message="Choose a member to change their roles or deactivate them."
          />
        }
      />
    </Screen>
  );
}
