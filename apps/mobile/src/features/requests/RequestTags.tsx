import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleX from '@lucide/icons/icons/circle-x';
import Hourglass from '@lucide/icons/icons/hourglass';
import Undo2 from '@lucide/icons/icons/undo-2';
import User from '@lucide/icons/icons/user';
import UserX from '@lucide/icons/icons/user-x';
import type { RequestStatus, RequestSummary } from '@trm/domain/requests/schemas';
import { isPending } from '@trm/domain/requests/transitions';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Tag, type TagProps } from '../../ui/Tag';
import { useMemberName } from '../members/member-names';
import { DeliveryTag } from '../sync/delivery';
import { useActor, useRecord } from '../sync/records';

const STATUS_APPEARANCE: Record<RequestStatus, Omit<TagProps, 'label'>> = {
  pending: { icon: Hourglass, tone: 'info' },
  approved: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
};

function ApproverTag({ approverId }: Pick<RequestSummary, 'approverId'>): ReactNode {
  const actor = useActor();
  const approverName = useMemberName(approverId);
  if (approverId === null) return <Tag label="No approver" icon={UserX} tone="warning" />;
  return <Tag label={`Waiting for ${approverId === actor.id ? 'you' : approverName}`} icon={User} tone="neutral" />;
}

export function RequestTags({ request }: { request: RequestSummary }): ReactNode {
  const requester = useRecord('member', request.requesterId);
  return (
    <Row wrap gap="xs">
      <Tag label={capitalize(request.status)} {...STATUS_APPEARANCE[request.status]} />
      {isPending(request) && <ApproverTag approverId={request.approverId} />}
      {isPending(request) && requester?.active === false && (
        <Tag label="Requester deactivated" icon={UserX} tone="warning" />
      )}
      <DeliveryTag recordId={request.id} />
    </Row>
  );
}
