import { countRatedTasks } from '@trm/domain/overview/figures';
import type { TrendPoint } from '@trm/domain/overview/schemas';
import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { formatNumber } from '../../ui/locale';
import { Text } from '../../ui/Text';
import { SPACE, useAppTheme, type AppTheme } from '../../ui/theme';
import { FIGURE_APPEARANCE } from './figures';
import { formatPeriod } from './periods';

const SERIES_NAMES = ['onTime', 'late', 'overdue'] as const;
const PLOT_HEIGHT = 120;

// Late is outlined, so that neighbouring segments differ by more than hue.
function getSeriesStyle(name: (typeof SERIES_NAMES)[number], { tones }: AppTheme): ViewStyle {
  const { foreground, background } = tones[FIGURE_APPEARANCE[name].tone];
  return { backgroundColor: name === 'late' ? background : foreground, borderColor: foreground, borderWidth: 1 };
}

/** Stacked bars of task outcomes. The table's "By date" tab holds the same numbers as text. */
export function TrendChart({ trend }: { trend: readonly TrendPoint[] }): ReactNode {
  const theme = useAppTheme();
  const maxCount = Math.max(...trend.map(countRatedTasks));
  if (maxCount === 0) return null;
  const title = trend.some(({ startDate, endDate }) => startDate !== endDate) ? 'Tasks by week' : 'Tasks by day';
  const axisLabels = uniq(compact([trend.at(0), trend.at(-1)]).map(formatPeriod));

  return (
    <Column gap="sm" style={layoutStyles.padded}>
      <Row wrap gap="md">
        <Text variant="titleSmall" role="heading" style={styles.title}>
          {title}
        </Text>
        {SERIES_NAMES.map((name) => (
          <Row key={name} gap="xs">
            <View style={[styles.swatch, getSeriesStyle(name, theme)]} />
            <Text variant="bodySmall">{FIGURE_APPEARANCE[name].label}</Text>
          </Row>
        ))}
      </Row>
      <Row
        accessible
        role="img"
        aria-label={`Chart: ${title}. The By date tab lists its numbers.`}
        style={layoutStyles.alignTop}
      >
        <View style={styles.countAxis}>
          {[maxCount, 0].map((count) => (
            <Text key={count} variant="bodySmall" tone="faint">
              {formatNumber(count)}
            </Text>
          ))}
        </View>
        <Column fill gap="xs">
          <View style={[styles.plot, { borderColor: theme.colors.outlineVariant }]}>
            {trend.map((point) => (
              <View key={point.startDate} style={styles.bar}>
                {SERIES_NAMES.filter((name) => point[name] > 0).map((name) => (
                  <View
                    key={name}
                    style={[getSeriesStyle(name, theme), { height: `${(point[name] / maxCount) * 100}%` }]}
                  />
                ))}
              </View>
            ))}
          </View>
          <Row style={{ justifyContent: axisLabels.length > 1 ? 'space-between' : 'center' }}>
            {axisLabels.map((label) => (
              <Text key={label} variant="bodySmall" tone="faint">
                {label}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  swatch: { width: SPACE.md, height: SPACE.md },
  countAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: 2,
    height: PLOT_HEIGHT,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  bar: { flex: 1, flexDirection: 'column-reverse', maxWidth: SPACE.xl },
});
