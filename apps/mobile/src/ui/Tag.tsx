import { mapValues } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { createThemedStyles, SPACE, useAppTheme, type Tone } from './theme';

export interface TagProps {
  label: string;
  icon: IconData;
  tone: Tone;
}

export const useToneBackgrounds = createThemedStyles(({ tones }) =>
  StyleSheet.create(mapValues(tones, ({ background }) => ({ backgroundColor: background }))),
);

/** A status as a word, an icon and a colour. */
export const Tag = memo(function Tag({ label, icon, tone }: TagProps): ReactNode {
  const { foreground } = useAppTheme().tones[tone];
  return (
    <View style={[styles.tag, useToneBackgrounds()[tone]]}>
      <Icon icon={icon} color={foreground} size={14} />
      <Text variant="labelMedium" tone={tone}>
        {label}
      </Text>
    </View>
  );
});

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
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 4,
  },
  badge: { minWidth: 22, alignItems: 'center', paddingHorizontal: 6, paddingVertical: 2, borderRadius: 11 },
});
