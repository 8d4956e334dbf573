import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'lg', fill, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gapStyles[gap], fill && layoutStyles.fill, style]} />;
}

export function Row({ gap = 'sm', fill, wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[layoutStyles.row, gapStyles[gap], fill && layoutStyles.fill, wrap && layoutStyles.wrap, style]}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  alignTop: { alignItems: 'flex-start' },
  padded: { padding: SPACE.lg },
});
