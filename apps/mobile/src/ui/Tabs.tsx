import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoint } from './breakpoints';
import { CountBadge } from './Tag';
import { Text } from './Text';
import { SPACE, TOUCH_TARGET, useAppTheme } from './theme';
import { Touchable } from './Touchable';

export function TabBar({ children }: PropsWithChildren): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { borderColor: useAppTheme().colors.outlineVariant }]}>
      {children}
    </View>
  );
}

interface TabProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function Tab({ label, count, isSelected, onPress }: TabProps): ReactNode {
  const { colors } = useAppTheme();
  const isRoomy = useBreakpoint('split');
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isRoomy ? styles.roomyTab : styles.compactTab,
        { borderColor: isSelected ? colors.primary : 'transparent' },
      ]}
    >
      <Text
        variant={isRoomy ? 'labelLarge' : 'labelMedium'}
        style={[styles.label, { color: isSelected ? colors.primary : colors.onSurfaceVariant }]}
      >
        {label}
      </Text>
      {count !== undefined && <CountBadge count={count} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: { minHeight: TOUCH_TARGET, flexShrink: 1, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },
  roomyTab: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  compactTab: { flexDirection: 'column-reverse', flexGrow: 1, gap: 2, padding: 6 },
  label: { textAlign: 'center' },
});
