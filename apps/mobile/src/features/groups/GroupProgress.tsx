import AlarmClock from '@lucide/icons/icons/alarm-clock';
import Flag from '@lucide/icons/icons/flag';
import type { TaskGroup } from '@trm/domain/groups/schemas';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { formatInstant } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { ProgressBar } from '../../ui/ProgressBar';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { STATUS_APPEARANCE } from '../tasks/TaskTags';

export function GroupProgress({ group }: { group: TaskGroup }): ReactNode {
  const { taskCount, submittedCount, awaitingReviewCount, overdueCount, flaggedCount } = group;
  const dueText = formatInstant(group.dueAt, useNow());
  const isCancelled = taskCount === 0;
  return (
    <Column gap="sm">
      <Text variant="bodyMedium" tone="faint">
        {isCancelled ? dueText : `${submittedCount} of ${taskCount} submitted · ${dueText}`}
      </Text>
      {!isCancelled && <ProgressBar label="Submitted" fraction={submittedCount / taskCount} />}
      <Row wrap gap="xs">
        {isCancelled && <Tag label="Cancelled" {...STATUS_APPEARANCE.cancelled} />}
        {awaitingReviewCount > 0 && <Tag label={`${awaitingReviewCount} to review`} {...STATUS_APPEARANCE.submitted} />}
        {overdueCount > 0 && <Tag label={`${overdueCount} overdue`} icon={AlarmClock} tone="danger" />}
        {flaggedCount > 0 && <Tag label={`${flaggedCount} flagged`} icon={Flag} tone="warning" />}
      </Row>
    </Column>
  );
}
