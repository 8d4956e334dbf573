import type { FormField } from '@trm/domain/forms/schemas';
import { getDateRange } from '@trm/domain/requests/date-ranges';
import type { ApprovalRequest } from '@trm/domain/requests/schemas';
import { canPerformRequestAction, isPending } from '@trm/domain/requests/transitions';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Fact, Facts } from '../../ui/Facts';
import { Column } from '../../ui/layout';
import { Screen, Section } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ResponseView } from '../forms/ResponseView';
import { Timeline } from '../history/Timeline';
import { useMemberName } from '../members/member-names';
import { useMarkRecordRead } from '../notifications/use-mark-record-read';
import { RefusalBanner } from '../sync/delivery';
import { useActor } from '../sync/records';
import { LeaveImpact } from './leave/LeaveImpact';
import { DecisionBar, WithdrawalBar } from './request-actions';
import { formatAmount, formatDateRange, formatDayCount, useTypeName } from './request-text';
import { RequestTags } from './RequestTags';

interface RequestViewProps {
  request: ApprovalRequest;
  fields: readonly FormField[];
  onBack: (() => void) | null;
}

function RequestHeading({ request }: { request: ApprovalRequest }): ReactNode {
  const dateRange = getDateRange(request);
  return (
    <Column gap="md">
      <Text variant="headlineSmall" role="heading">
        {useTypeName(request.typeId)}
      </Text>
      <RequestTags request={request} />
      <Facts>
        <Fact label="Requested by" value={useMemberName(request.requesterId)} />
        {request.amount !== null && <Fact label="Amount" value={formatAmount(request.amount, request.currency)} />}
        {dateRange && <Fact label="Dates" value={formatDateRange(dateRange)} />}
        {dateRange && <Fact label="Length" value={formatDayCount(dateRange)} />}
      </Facts>
    </Column>
  );
}

export function RequestView({ request, fields, onBack }: RequestViewProps): ReactNode {
  useMarkRecordRead(request.id);
  const actor = useActor();
  const deciderName = useMemberName(request.decidedById);
  const canDecide = canPerformRequestAction(actor, request, 'approve');
  const canWithdraw = canPerformRequestAction(actor, request, 'withdraw');
  const dateRange = getDateRange(request);
  const footer = canDecide ? <DecisionBar request={request} /> : canWithdraw && <WithdrawalBar request={request} />;

  return (
    <Screen title="Request" onBack={onBack} footer={footer}>
      <RefusalBanner recordId={request.id} />
      <RequestHeading request={request} />
      {isPending(request) && request.approverId === null && (
        <Banner
          tone="warning"
          title="Nobody can decide their own request"
          message="This one moves on as soon as its request type lists another approver, or there is another admin."
        />
      )}
      {request.comment !== null && (
        <Banner tone="neutral" title={`Comment from ${deciderName}`} message={request.comment} />
      )}
      <Section title="Details">
        <ResponseView fields={fields} response={request.response} />
      </Section>
      {canDecide && request.isLeave && dateRange && <LeaveImpact request={request} dateRange={dateRange} />}
      <Section title="History">
        <Timeline events={request.history} />
      </Section>
    </Screen>
  );
}
