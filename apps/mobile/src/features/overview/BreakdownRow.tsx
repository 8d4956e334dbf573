import { FIGURE_NAMES } from '@trm/domain/overview/figures';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoint } from '../../ui/breakpoints';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE, TOUCH_TARGET, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FIGURE_APPEARANCE, formatFigure, getFigureTone, openFigure, type FigureScope } from './figures';

/** On a phone, `label` goes above the cells, which need the full width. */
function RowLayout({
  label,
  backgroundColor,
  children,
}: PropsWithChildren<{ label?: string; backgroundColor: string }>): ReactNode {
  const isWide = useBreakpoint('rail');
  return (
    <View
      style={[
        styles.row,
        isWide && layoutStyles.row,
        { backgroundColor, borderColor: useAppTheme().colors.outlineVariant },
      ]}
    >
      <View style={isWide && layoutStyles.fill}>
        {label !== undefined && (
          <Text variant="titleMedium" numberOfLines={2} style={[styles.label, !isWide && styles.stackedLabel]}>
            {label}
          </Text>
        )}
      </View>
      <View style={[layoutStyles.row, isWide && styles.wideCells]}>{children}</View>
    </View>
  );
}

export function BreakdownHeader(): ReactNode {
  return (
    <RowLayout backgroundColor={useAppTheme().tones.neutral.background}>
      {FIGURE_NAMES.map((name) => (
        <Text key={name} variant="labelMedium" tone="neutral" style={styles.headerCell}>
          {FIGURE_APPEARANCE[name].label}
        </Text>
      ))}
    </RowLayout>
  );
}

export function BreakdownRow({ scope }: { scope: FigureScope }): ReactNode {
  const { label, figures } = scope;
  return (
    <RowLayout label={label} backgroundColor={useAppTheme().colors.surface}>
      {FIGURE_NAMES.map((name) => (
        <Touchable
          key={name}
          aria-label={`${label}, ${FIGURE_APPEARANCE[name].label}: ${formatFigure(name, figures)}`}
          onPress={() => openFigure(name, scope)}
          style={styles.cell}
        >
          <Text variant={figures[name] > 0 ? 'titleMedium' : 'bodyLarge'} tone={getFigureTone(name, figures)}>
            {formatFigure(name, figures)}
          </Text>
        </Touchable>
      ))}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  label: { paddingHorizontal: SPACE.lg },
  stackedLabel: { paddingTop: SPACE.sm },
  wideCells: { flex: 2 },
  headerCell: { flex: 1, paddingVertical: 6, textAlign: 'center' },
  cell: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
