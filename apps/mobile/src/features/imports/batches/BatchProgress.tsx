import type { ImportBatch } from '@trm/domain/imports/schemas';
import { TASK_STATUSES, type TaskStatus } from '@trm/domain/tasks/schemas';
import { TASK_STATUS_LABELS } from '@trm/domain/tasks/status';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Column, Row } from '../../../ui/layout';
import { formatNumber } from '../../../ui/locale';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { STATUS_APPEARANCE } from '../../tasks/TaskTags';

export function countTasks({ statusCounts }: ImportBatch, statuses: readonly TaskStatus[]): number {
  return sumBy(statuses, (status) => statusCounts[status] ?? 0);
}

export function BatchProgress({ batch }: { batch: ImportBatch }): ReactNode {
  const submittedCount = countTasks(batch, ['submitted', 'accepted']);
  const uncancelledCount = batch.createdCount - countTasks(batch, ['cancelled']);
  return (
    <Column gap="sm">
      {uncancelledCount > 0 && (
        <>
          <Text variant="titleMedium">
            {formatNumber(submittedCount)} of {formatNumber(uncancelledCount)} submitted
          </Text>
          <ProgressBar label="Tasks submitted" fraction={submittedCount / uncancelledCount} />
        </>
      )}
      <Row wrap>
        {TASK_STATUSES.filter((status) => batch.statusCounts[status]).map((status) => (
          <Tag
            key={status}
            label={`${TASK_STATUS_LABELS[status]}: ${formatNumber(countTasks(batch, [status]))}`}
            {...STATUS_APPEARANCE[status]}
          />
        ))}
      </Row>
    </Column>
  );
}
