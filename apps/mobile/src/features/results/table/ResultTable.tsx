import type { AnswerColumn, ResultRow } from '@trm/domain/results/schemas';
import type { ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../ui/Text';
import { VirtualList } from '../../../ui/VirtualList';
import type { ServerList } from '../../sync/server-data';
import { ServerListFooter } from '../../sync/ServerListFooter';
import { ResultTableRow } from './ResultTableRow';
import { cellStyles, TableRow } from './TableRow';
import { useTableLayout } from './use-table-layout';

function HeaderCell({ label, style }: { label: string; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[cellStyles.content, style]}>
      <Text variant="labelMedium" tone="neutral" numberOfLines={4}>
        {label}
      </Text>
    </View>
  );
}

interface ResultTableProps {
  columns: readonly AnswerColumn[];
  rows: ServerList<ResultRow>;
  /** The rows scroll back to the top when this changes. */
  scrollKey: unknown;
  canAccept: (row: ResultRow) => boolean;
  /** Must be a stable function. */
  onAccept: (rows: ResultRow[]) => void;
}

/** A row per task and a column per question. Only those in or near the viewport are rendered. */
export function ResultTable({ columns, rows, scrollKey, canAccept, onAccept }: ResultTableProps): ReactNode {
  const [layout, scrollViewProps] = useTableLayout(columns);
  return (
    <Animated.ScrollView {...scrollViewProps} horizontal bounces={false} keyboardShouldPersistTaps="handled">
      <View role="table" aria-label="Results" style={{ width: layout.widths.table }}>
        <TableRow
          isHeader
          layout={layout}
          taskCell={<HeaderCell label="Task" style={cellStyles.first} />}
          statusCell={<HeaderCell label="Status" />}
          renderAnswerCell={({ label, type }) => (
            <HeaderCell label={label} style={type === 'number' && cellStyles.numeric} />
          )}
        />
        <VirtualList
          data={rows.items}
          scrollKey={scrollKey}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ResultTableRow row={item} layout={layout} onAccept={canAccept(item) ? onAccept : undefined} />
          )}
          onEndReached={rows.loadMore}
          ListFooterComponent={
            <View role="row">
              <Animated.View
                role="cell"
                style={{ width: layout.widths.viewport, transform: [{ translateX: layout.scrollX }] }}
              >
                <ServerListFooter list={rows} />
              </Animated.View>
            </View>
          }
        />
      </View>
    </Animated.ScrollView>
  );
}
