import { listColumnNames } from '@trm/domain/imports/columns';
import { classifyRows } from '@trm/domain/imports/data-rows';
import type { SourceTable } from '@trm/domain/imports/schemas';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../../ui/FieldFrame';
import { formatCount } from '../../../ui/locale';
import { Text } from '../../../ui/Text';
import { SPACE, useAppTheme } from '../../../ui/theme';

const SAMPLE_ROW_COUNT = 5;
// Gives an empty cell the height of one line.
const NO_BREAK_SPACE = '\u00A0';

/** The first rows of `table`, for checking the choice of sheet and header row. */
export function SampleTable({ table }: { table: SourceTable }): ReactNode {
  const { colors } = useAppTheme();
  const { dataRows } = useMemo(() => classifyRows(table), [table]);
  const cellStyle = [styles.cell, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
  return (
    <FieldFrame label={`${formatCount(dataRows.length, 'row')}, ${formatCount(table.headers.length, 'column')}`}>
      <FlatList
        horizontal
        tabIndex={0}
        data={listColumnNames(table.headers)}
        renderItem={({ item: columnName, index }) => (
          <View style={styles.column}>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              style={[cellStyle, { backgroundColor: colors.surfaceVariant }]}
            >
              {columnName}
            </Text>
            {dataRows.slice(0, SAMPLE_ROW_COUNT).map(({ row, cells }) => (
              <Text key={row} variant="bodyMedium" numberOfLines={1} style={cellStyle}>
                {cells[index]?.trim() || NO_BREAK_SPACE}
              </Text>
            ))}
          </View>
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 220 },
  cell: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderBottomWidth: 1 },
});
