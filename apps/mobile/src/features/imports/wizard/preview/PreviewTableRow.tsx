import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import type { PlannedTask } from '@trm/domain/imports/schemas';
import { compact } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoint } from '../../../../ui/breakpoints';
import { Button } from '../../../../ui/Button';
import { Icon } from '../../../../ui/Icon';
import { layoutStyles, Row } from '../../../../ui/layout';
import { formatCount, formatInstant } from '../../../../ui/locale';
import { useNow } from '../../../../ui/now';
import { Text } from '../../../../ui/Text';
import { SPACE, useAppTheme } from '../../../../ui/theme';
import { useMemberName } from '../../../members/member-names';
import { useRecord } from '../../../sync/records';
import type { PreviewErrorRow, PreviewSkippedRow } from './preview-rows';

/** Its cells are side by side on a tablet and stacked on a phone. */
function TableRow({
  label,
  background,
  children,
}: PropsWithChildren<{ label: string | number; background?: string }>): ReactNode {
  const { colors } = useAppTheme();
  const isSplit = useBreakpoint('split');
  return (
    <Row style={[styles.row, { backgroundColor: background ?? colors.surface, borderColor: colors.outlineVariant }]}>
      <Text variant="labelMedium" tone="faint" style={styles.rowNumber}>
        {label}
      </Text>
      <View style={[layoutStyles.fill, isSplit && layoutStyles.row]}>{children}</View>
    </Row>
  );
}

function Cell({ span = 1, children }: PropsWithChildren<{ span?: number }>): ReactNode {
  return (
    <View style={useBreakpoint('split') && { flex: span }}>
      <View style={styles.cell}>{children}</View>
    </View>
  );
}

export function HeadingRow(): ReactNode {
  const { colors } = useAppTheme();
  const headings = useBreakpoint('split') ? ['Task', 'Assignee', 'Due', 'Form'] : ['Task'];
  return (
    <TableRow label="Row" background={colors.surfaceVariant}>
      {headings.map((heading, index) => (
        <Cell key={heading} span={index === 0 ? 2 : 1}>
          <Text variant="labelMedium" tone="faint">
            {heading}
          </Text>
        </Cell>
      ))}
    </TableRow>
  );
}

export function PlannedTaskRow({ task }: { task: PlannedTask }): ReactNode {
  const details = [
    compact([useMemberName(task.assigneeId), useRecord('site', task.siteId)?.name]).join(', '),
    formatInstant(task.dueAt, useNow()),
    useRecord('template', task.templateId)?.name,
  ];
  return (
    <TableRow label={task.row}>
      <Cell span={2}>
        <Text variant="titleSmall">{task.title}</Text>
        {task.description !== '' && (
          <Text variant="bodyMedium" tone="faint" numberOfLines={2}>
            {task.description}
          </Text>
        )}
      </Cell>
      {details.map((text, index) => (
        <Cell key={index}>{text !== undefined && <Text variant="bodyMedium">{text}</Text>}</Cell>
      ))}
    </TableRow>
  );
}

export function ErrorTableRow({
  error,
  onMatch,
}: {
  error: PreviewErrorRow;
  onMatch: (text: string) => void;
}): ReactNode {
  const { foreground, background } = useAppTheme().tones.danger;
  const { row, title, reason, unmatchedAssignee } = error;
  return (
    <TableRow label={row} background={background}>
      <Cell span={2}>
        <Text variant="titleSmall" numberOfLines={2}>
          {title || 'No title'}
        </Text>
      </Cell>
      <Cell span={3}>
        <Row>
          <Icon icon={CircleExclamationPoint} color={foreground} size={18} />
          <Text variant="bodyMedium" tone="danger" style={layoutStyles.fill}>
            {reason}
          </Text>
          {unmatchedAssignee !== undefined && <Button label="Match" onPress={() => onMatch(unmatchedAssignee)} />}
        </Row>
      </Cell>
    </TableRow>
  );
}

export function SkippedTableRow({ skippedRow: { row, kind, rowCount } }: { skippedRow: PreviewSkippedRow }): ReactNode {
  const reason = {
    blank: formatCount(rowCount, 'blank row'),
    header: 'repeated header',
    footer: 'page footer',
    totals: 'totals',
    duplicate: 'imported before',
  }[kind];
  return (
    <TableRow label={row}>
      <Text variant="bodyMedium" tone="faint">
        Skipped: {reason}
      </Text>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.lg, paddingVertical: SPACE.sm, borderBottomWidth: 1 },
  rowNumber: { minWidth: 36, flexShrink: 0 },
  cell: { paddingRight: SPACE.lg },
});
