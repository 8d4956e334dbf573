import ChevronRight from '@lucide/icons/icons/chevron-right';
import { countRatedTasks, FIGURE_NAMES } from '@trm/domain/overview/figures';
import type { FigureName } from '@trm/domain/overview/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { formatNumber } from '../../ui/locale';
import { Text } from '../../ui/Text';
import { SPACE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FIGURE_APPEARANCE, formatFigure, getFigureTone, openFigure, type FigureScope } from './figures';

function Total({ name, scope }: { name: FigureName; scope: FigureScope }): ReactNode {
  const { colors } = useAppTheme();
  const { figures } = scope;
  const isRate = name === 'onTime';
  return (
    <Touchable
      onPress={() => openFigure(name, scope)}
      style={[styles.total, isRate && styles.rate, { backgroundColor: colors.surface }]}
    >
      <Row gap="xs">
        <Text variant="labelMedium" tone="faint">
          {FIGURE_APPEARANCE[name].label}
        </Text>
        <Icon icon={ChevronRight} color={colors.outline} size={16} />
      </Row>
      <Row wrap style={styles.value}>
        <Text variant="headlineMedium" tone={getFigureTone(name, figures)}>
          {formatFigure(name, figures)}
        </Text>
        {isRate && (
          <Text variant="bodyMedium" tone="faint">
            {`${formatNumber(figures.onTime)} of ${formatNumber(countRatedTasks(figures))}`}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

export function Totals({ scope }: { scope: FigureScope }): ReactNode {
  return (
    <View
      role="group"
      aria-label="Totals"
      style={[styles.totals, { backgroundColor: useAppTheme().colors.outlineVariant }]}
    >
      {FIGURE_NAMES.map((name) => (
        <Total key={name} name={name} scope={scope} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as rules, however the cells wrap.
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, paddingVertical: 1 },
  total: { flexGrow: 1, flexBasis: 120, gap: SPACE.xs, justifyContent: 'space-between', padding: SPACE.lg },
  rate: { flexBasis: 190 },
  value: { alignItems: 'baseline' },
});
