import { MINUTE_MS } from '@trm/domain/durations';
import type { StatusEvent } from '@trm/domain/history/events';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInstant } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { Text } from '../../ui/Text';
import { SPACE, useAppTheme } from '../../ui/theme';
import { useMemberName } from '../members/member-names';

/** Every event type and status but `in_progress` is already a past participle. */
function describeEvent({ type, to }: StatusEvent): string {
  if (type !== 'transitioned') return capitalize(type);
  return to === 'in_progress' ? 'Started' : capitalize(to);
}

function TimelineEvent({ event, isLatest }: { event: StatusEvent; isLatest: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const now = useNow();
  const actorName = useMemberName(event.byId);
  const arrivedLater = Date.parse(event.receivedAt) - Date.parse(event.at) > MINUTE_MS;
  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.track}>
        <View style={[styles.dot, { backgroundColor: isLatest ? colors.primary : colors.outline }]} />
        {!isLatest && <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />}
      </View>
      <View style={styles.details}>
        <Text variant="titleSmall">{`${describeEvent(event)} ${event.byId === null ? 'automatically' : `by ${actorName}`}`}</Text>
        {event.note !== null && <Text>{event.note}</Text>}
        <Text variant="bodySmall" tone="faint">
          {formatInstant(event.at, now)}
          {arrivedLater && ` · Arrived ${formatInstant(event.receivedAt, now)}`}
        </Text>
      </View>
    </View>
  );
}

/** The history of a task or a request, oldest first. */
export function Timeline({ events }: { events: readonly StatusEvent[] }): ReactNode {
  return (
    <View role="list" aria-label="History">
      {events.map((event, index) => (
        <TimelineEvent key={index} event={event} isLatest={index === events.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: SPACE.md },
  track: { alignItems: 'center', paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  line: { flex: 1, width: 2, marginTop: 5 },
  details: { flex: 1, paddingBottom: SPACE.md },
});
