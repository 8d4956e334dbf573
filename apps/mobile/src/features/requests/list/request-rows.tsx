import { getPinnedVersionId } from '@trm/domain/forms/schemas';
import { getDateRange } from '@trm/domain/requests/date-ranges';
import type { ApprovalRequest } from '@trm/domain/requests/schemas';
import { memo, type ReactNode } from 'react';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list';
import { formatInstant } from '../../../ui/locale';
import { useNow } from '../../../ui/now';
import { Text } from '../../../ui/Text';
import { formatAnswer } from '../../forms/answer-text';
import { useMemberName } from '../../members/member-names';
import { DeliveryTag } from '../../sync/delivery';
import { useActor, useOrganisation, useRecord } from '../../sync/records';
import type { RefusedRequest } from '../refused-requests';
import { formatDateRange, formatRequestTitle, useTypeName } from '../request-text';
import { RequestTags } from '../RequestTags';

interface RowProps<Item> {
  request: Item;
  isOpen: boolean;
  onPress: (requestId: string) => void;
}

/** The request's dates or, without any, its first text answer. */
function usePreviewText(request: ApprovalRequest): string | undefined {
  const pinnedForm = useRecord('templateVersion', getPinnedVersionId(request));
  // A request paged from the server may pin a version that is not cached. Field ids carry over between versions.
  const newestForm = useRecord('template', request.templateId);
  const dateRange = getDateRange(request);
  if (dateRange) return formatDateRange(dateRange);
  const field = (pinnedForm ?? newestForm)?.fields.find(({ type }) => type === 'text');
  return field && formatAnswer(field, request.response.values[field.id]);
}

export const RequestRow = memo(function RequestRow({ request, isOpen, onPress }: RowProps<ApprovalRequest>): ReactNode {
  const isOwnRequest = request.requesterId === useActor().id;
  const requesterName = useMemberName(request.requesterId);
  const title = formatRequestTitle(useTypeName(request.typeId), request);
  return (
    <ListRow
      title={isOwnRequest ? title : `${requesterName}: ${title}`}
      subtitle={usePreviewText(request)}
      trailing={null}
      isOpen={isOpen}
      onPress={() => onPress(request.id)}
    >
      <RequestTags request={request} />
      <Text variant="bodySmall" tone="faint">{`Requested: ${formatInstant(request.createdAt, useNow())}`}</Text>
    </ListRow>
  );
});

export function RefusedRequestRow({ request: { id, input }, isOpen, onPress }: RowProps<RefusedRequest>): ReactNode {
  const { currency } = useOrganisation();
  return (
    <ListRow
      title={formatRequestTitle(useTypeName(input.typeId), { ...input, currency })}
      trailing={null}
      isOpen={isOpen}
      onPress={() => onPress(id)}
    >
      <Row>
        <DeliveryTag recordId={id} />
      </Row>
    </ListRow>
  );
}
