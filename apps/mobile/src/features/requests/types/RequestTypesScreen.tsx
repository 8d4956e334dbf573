import Archive from '@lucide/icons/icons/archive';
import Plus from '@lucide/icons/icons/plus';
import Stamp from '@lucide/icons/icons/stamp';
import type { RequestType } from '@trm/domain/requests/request-types';
import { isEligibleApprover } from '@trm/domain/requests/routing';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../ui/Button';
import { ListRow } from '../../../ui/list';
import { Screen } from '../../../ui/Screen';
import { Tag } from '../../../ui/Tag';
import { VirtualList } from '../../../ui/VirtualList';
import { useTable } from '../../sync/records';
import { sortedRequestTypesAtom } from './request-types';

function RequestTypeRow({ requestType: { id, name, approverIds, archived } }: { requestType: RequestType }): ReactNode {
  const members = useTable('member');
  const approvers = approverIds.flatMap((approverId) => members.get(approverId) ?? []).filter(isEligibleApprover);
  return (
    <ListRow
      title={name}
      subtitle={`Goes to ${approvers.map((approver) => approver.name).join(', else ') || 'an admin'}`}
      icon={Stamp}
      trailing={archived ? <Tag label="Archived" icon={Archive} tone="neutral" /> : undefined}
      onPress={() => router.push(`/settings/request-types/${id}`)}
    />
  );
}

/** Never empty: an organisation starts with three types, and none can be deleted. */
export function RequestTypesScreen(): ReactNode {
  return (
    <Screen title="Request types" layout="fill">
      <VirtualList
        data={useAtomValue(sortedRequestTypesAtom)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestTypeRow requestType={item} />}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
      <FloatingButton label="New request type" icon={Plus} onPress={() => router.push('/settings/request-types/new')} />
    </Screen>
  );
}
