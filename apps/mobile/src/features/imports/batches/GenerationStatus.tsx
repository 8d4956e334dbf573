import type { ReactNode } from 'react';
import { Banner } from '../../../ui/Banner';
import { Column } from '../../../ui/layout';
import { formatCount, formatNumber } from '../../../ui/locale';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import type { Generation } from './use-generation';

export function GenerationStatus({ batch, form }: Generation): ReactNode {
  const { createdCount, pendingCount, errorRows } = batch;
  if (pendingCount === 0) {
    const hasErrors = errorRows.length > 0;
    return (
      <Banner
        tone={hasErrors ? 'warning' : 'success'}
        title={`${formatCount(createdCount, 'task')} created`}
        message={hasErrors ? `${formatCount(errorRows.length, 'row')} could not be imported.` : 'No row had an error.'}
      />
    );
  }

  const plannedCount = createdCount + pendingCount;
  const progressText = `${formatNumber(createdCount)} of ${formatCount(plannedCount, 'task')} created`;
  if (!form.isSubmitting) {
    const message = 'This import has not finished. Resume creates the rest, and no task twice.';
    return <Banner tone="warning" title={progressText} message={message} />;
  }
  return (
    <Column gap="sm">
      <Text variant="titleMedium">{progressText}</Text>
      <ProgressBar label="Tasks created" fraction={createdCount / plannedCount} />
    </Column>
  );
}
