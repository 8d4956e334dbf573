import { RECURRENCE_KEYS, type Recurrence } from '@trm/domain/schedules/schemas';
import type { Audience } from '@trm/domain/sites/audience';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Row } from '../../ui/layout';
import { formatCalendarDate } from '../../ui/locale';
import { Section } from '../../ui/Screen';
import { LoadingState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { SPACE, useAppTheme } from '../../ui/theme';
import { useRunPreview } from './schedule-data';
import { describeRecurrence, formatClockTime, formatTimeZone } from './schedule-text';

interface RunListProps {
  recurrence: Recurrence;
  /** The stored schedule, if there is one. */
  scheduleId?: string;
}

function RunList({ recurrence, scheduleId }: RunListProps): ReactNode {
  const { colors } = useAppTheme();
  const preview = useRunPreview({ ...pick(recurrence, RECURRENCE_KEYS), scheduleId });
  if (preview.error) {
    const action = { label: 'Retry', onPress: () => void preview.refetch() };
    return <Banner tone="warning" message={preview.error.message} action={action} />;
  }
  if (!preview.data) return <LoadingState />;
  if (preview.data.runs.length === 0) {
    return <Banner tone="warning" message="No runs are left before the end date. Choose a later one." />;
  }
  return (
    <View role="list" aria-label="Next runs" aria-busy={preview.isPlaceholderData}>
      {preview.data.localRuns.map(({ date, time }) => (
        <Row key={date + time} role="listitem" style={[styles.run, { borderColor: colors.outlineVariant }]}>
          <Text tone={preview.isPlaceholderData ? 'faint' : undefined}>{formatCalendarDate(date)}</Text>
          <Text tone="faint">{formatClockTime(time)}</Text>
        </Row>
      ))}
    </View>
  );
}

/** The plain-words summary of a valid `recurrence`, and its next five runs. */
export function NextRuns({ audience, ...listProps }: RunListProps & { audience: Audience }): ReactNode {
  const { recurrence } = listProps;
  const zoneName = audience.type === 'members' ? formatTimeZone(recurrence.timezone) : 'each site’s local';
  return (
    <Section title="Next runs">
      <Text variant="titleMedium">{`${describeRecurrence(recurrence)}, ${zoneName} time`}</Text>
      <RunList {...listProps} />
    </Section>
  );
}

const styles = StyleSheet.create({
  run: { justifyContent: 'space-between', paddingVertical: SPACE.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
