import type { ResultRow } from '@trm/domain/results/schemas';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { formatInstant } from '../../../ui/locale';
import { useNow } from '../../../ui/now';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useMemberName } from '../../members/member-names';
import { useRecord } from '../../sync/records';
import { getTaskHref } from '../../tasks/TaskScreen';
import { TaskTags } from '../../tasks/TaskTags';
import { AnswerCell } from './AnswerCell';
import { cellStyles, TableRow } from './TableRow';
import type { TableLayout } from './use-table-layout';

function TaskCell({ row }: { row: ResultRow }): ReactNode {
  const assigneeName = useMemberName(row.assigneeId);
  const site = useRecord('site', row.siteId);
  const dueText = formatInstant(row.dueAt, useNow());
  return (
    <Touchable onPress={() => router.push(getTaskHref(row.id))} style={[cellStyles.content, cellStyles.first]}>
      <Text variant="titleSmall" numberOfLines={2}>
        {row.title}
      </Text>
      <Text variant="bodyMedium" numberOfLines={2}>
        {site ? `${site.name} · ${assigneeName}` : assigneeName}
      </Text>
      <Text variant="bodySmall" tone="faint">
        {dueText}
      </Text>
    </Touchable>
  );
}

interface ResultTableRowProps {
  row: ResultRow;
  layout: TableLayout;
  /** Undefined if the member cannot accept the task. */
  onAccept: ((rows: ResultRow[]) => void) | undefined;
}

export const ResultTableRow = memo(function ResultTableRow({ row, layout, onAccept }: ResultTableRowProps): ReactNode {
  return (
    <TableRow
      layout={layout}
      taskCell={<TaskCell row={row} />}
      statusCell={
        <View style={cellStyles.content}>
          <Row wrap gap="xs">
            <View style={styles.tags}>
              <TaskTags task={row} />
            </View>
            {onAccept && <Button variant="text" label="Accept" onPress={() => onAccept([row])} />}
          </Row>
        </View>
      }
      renderAnswerCell={(column) => <AnswerCell row={row} column={column} />}
    />
  );
});

const styles = StyleSheet.create({ tags: { flexGrow: 1, flexBasis: 100 } });
