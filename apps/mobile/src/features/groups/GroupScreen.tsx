import Table from '@lucide/icons/icons/table';
import type { TaskGroup } from '@trm/domain/groups/schemas';
import { canManage } from '@trm/domain/tasks/permissions';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE, useAppTheme } from '../../ui/theme';
import { useIsOffline } from '../sync/client';
import { useActor } from '../sync/records';
import { ServerTaskPane } from '../tasks/list/TaskPane';
import { CancelGroupDialog, MoveGroupDialog } from './group-dialogs';
import { GroupProgress } from './GroupProgress';
import { useTaskGroup } from './use-task-group';

function GroupSummary({ group }: { group: TaskGroup }): ReactNode {
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<'move' | 'cancel' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const hasActions = canManage(useActor(), group) && group.activeCount + group.awaitingReviewCount > 0;

  return (
    <Column gap="sm" style={[styles.summary, { borderColor: colors.outlineVariant }]}>
      <Row wrap style={styles.summaryRow}>
        <View style={styles.progress}>
          <GroupProgress group={group} />
        </View>
        {hasActions && (
          <Row wrap>
            <Button
              label="Move due time"
              disabled={isOffline || group.activeCount === 0}
              onPress={() => setOpenDialog('move')}
            />
            <Button label="Cancel for all" disabled={isOffline} onPress={() => setOpenDialog('cancel')} />
          </Row>
        )}
      </Row>
      {hasActions && isOffline && (
        <Text variant="bodyMedium" tone="faint">
          Changing all of these at once needs a connection.
        </Text>
      )}
      {openDialog === 'move' && <MoveGroupDialog group={group} onClose={closeDialog} />}
      {openDialog === 'cancel' && <CancelGroupDialog group={group} onClose={closeDialog} />}
    </Column>
  );
}

function openResults({ id, title }: TaskGroup): void {
  router.push({ pathname: '/results', params: { groupId: id, title } });
}

/** A task sent to many: its progress, the actions on all copies, and the copies. */
export function GroupScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOffline = useIsOffline();
  const { record: group, error, retry } = useTaskGroup(id);
  const filter = useMemo(() => ({ groupId: id }), [id]);
  return (
    <Screen
      title={group?.title ?? 'Task'}
      layout="fill"
      headerActions={group && <Button variant="text" label="Results" icon={Table} onPress={() => openResults(group)} />}
    >
      {group && <GroupSummary group={group} />}
      {!group && error && !isOffline && (
        <Banner tone="danger" message={error.message} action={{ label: 'Retry', onPress: retry }} />
      )}
      <ServerTaskPane filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderBottomWidth: 1 },
  summaryRow: { columnGap: SPACE.xl },
  progress: { flexGrow: 1, flexBasis: 280 },
});
