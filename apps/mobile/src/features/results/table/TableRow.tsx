import type { AnswerColumn } from '@trm/domain/results/schemas';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { SPACE, useAppTheme } from '../../../ui/theme';
import type { TableLayout } from './use-table-layout';

interface TableRowProps {
  layout: TableLayout;
  isHeader?: boolean;
  taskCell: ReactNode;
  statusCell: ReactNode;
  renderAnswerCell: (column: AnswerColumn) => ReactNode;
}

/** Lays out one row. Its first cell stays in view while the others scroll under it. */
export function TableRow({ layout, isHeader, taskCell, statusCell, renderAnswerCell }: TableRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { scrollX, widths, renderedColumns, skippedWidth } = layout;
  const backgroundColor = isHeader ? colors.surfaceVariant : colors.surface;
  const borderColor = colors.outlineVariant;
  const cellRole = isHeader ? 'columnheader' : 'cell';
  return (
    <View role="row" style={[styles.row, { backgroundColor, borderColor }]}>
      <Animated.View
        role={isHeader ? 'columnheader' : 'rowheader'}
        style={[
          styles.stickyCell,
          { width: widths.task, backgroundColor, borderColor, transform: [{ translateX: scrollX }] },
        ]}
      >
        {taskCell}
      </Animated.View>
      <View role={cellRole} style={[styles.cell, { width: widths.status, marginRight: skippedWidth, borderColor }]}>
        {statusCell}
      </View>
      {renderedColumns.map((column) => (
        <View key={column.id} role={cellRole} style={[styles.cell, { width: widths.answer, borderColor }]}>
          {renderAnswerCell(column)}
        </View>
      ))}
    </View>
  );
}

export const cellStyles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.sm },
  first: { paddingLeft: SPACE.lg },
  numeric: { alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { borderRightWidth: 1 },
  stickyCell: { zIndex: 1, borderRightWidth: 2 },
});
