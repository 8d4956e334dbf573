import { useAtomValue } from 'jotai';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../../../ui/choices';
import { Column, layoutStyles, Row } from '../../../../ui/layout';
import { formatCount } from '../../../../ui/locale';
import { OptionDialog } from '../../../../ui/OptionDialog';
import { Text } from '../../../../ui/Text';
import { VirtualList } from '../../../../ui/VirtualList';
import { assigneeOptionsAtom } from '../../../members/member-names';
import type { PreviewRow } from './preview-rows';
import { ErrorTableRow, HeadingRow, PlannedTaskRow, SkippedTableRow } from './PreviewTableRow';

interface PreviewTableProps extends PropsWithChildren {
  rows: readonly PreviewRow[];
  onMatchAssignee: (text: string, memberId: string) => void;
}

/** `children`, such as warnings, scroll with the table, above it. */
export function PreviewTable({ rows, onMatchAssignee, children }: PreviewTableProps): ReactNode {
  const assigneeOptions = useAtomValue(assigneeOptionsAtom);
  const [isErrorsOnly, setIsErrorsOnly] = useState(false);
  const [textToMatch, setTextToMatch] = useState<string | null>(null);
  const errorRows = rows.filter((row) => 'code' in row);
  const taskCount = rows.filter((row) => 'dueAt' in row).length;
  const hasErrors = errorRows.length > 0;

  const renderRow = ({ item }: { item: PreviewRow }): ReactElement => {
    if ('code' in item) return <ErrorTableRow error={item} onMatch={setTextToMatch} />;
    return 'kind' in item ? <SkippedTableRow skippedRow={item} /> : <PlannedTaskRow task={item} />;
  };

  return (
    <>
      <VirtualList
        data={isErrorsOnly && hasErrors ? errorRows : rows}
        keyExtractor={({ row }) => String(row)}
        renderItem={renderRow}
        tabIndex={0}
        ListHeaderComponent={
          <>
            <Column gap="sm" style={layoutStyles.padded}>
              {children}
              <Row>
                <Text variant="titleMedium" style={layoutStyles.fill}>
                  {formatCount(taskCount, 'task')} ready
                  {hasErrors && `, ${formatCount(errorRows.length, 'row')} with errors`}
                </Text>
                {hasErrors && (
                  <View style={styles.filter}>
                    <Checkbox label="Errors only" value={isErrorsOnly} onChange={setIsErrorsOnly} />
                  </View>
                )}
              </Row>
            </Column>
            <HeadingRow />
          </>
        }
      />
      {textToMatch !== null && (
        <OptionDialog
          title={`Who gets the rows of “${textToMatch}”?`}
          role="radio"
          options={assigneeOptions}
          selectedValues={[]}
          onPick={(memberId) => {
            setTextToMatch(null);
            onMatchAssignee(textToMatch, memberId);
          }}
          onClose={() => setTextToMatch(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filter: { width: 130 } });
