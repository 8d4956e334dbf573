import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE, useAppTheme, type Tone } from './theme';

export interface TagProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

/** A status as a word, an icon and a colour. */
export function Tag({ label, icon: Icon, tone }: TagProps): ReactNode {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      <Icon color={foreground} size={14} />
      <Text variant="labelMedium" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useAppTheme();
  const isEmpty = count === 0;
  return (
    <View style={[styles.badge, { backgroundColor: isEmpty ? colors.surfaceVariant : colors.primary }]}>
      <Text variant="labelSmall" style={{ color: isEmpty ? colors.onSurfaceVariant : colors.onPrimary }}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 4,
  },
  badge: { minWidth: 22, alignItems: 'center', paddingHorizontal: 6, paddingVertical: 2, borderRadius: 11 },
});
