import Plus from '@lucide/icons/icons/plus';
import Repeat from '@lucide/icons/icons/repeat';
import { scheduleSchema, type Schedule } from '@trm/domain/schedules/schemas';
import { getAudience } from '@trm/domain/schedules/task-draft';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { ListDetail, type ListSelection } from '../../ui/ListDetail';
import { useNow } from '../../ui/now';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import { usePermission } from '../sync/records';
import { useServerList } from '../sync/server-data';
import { ServerListFooter } from '../sync/ServerListFooter';
import { getSchedulePath } from './schedule-data';
import { describeNextRun, describeRecurrence, useAudienceText } from './schedule-text';
import { ScheduleDetail } from './ScheduleDetail';
import { ScheduleStatusTag } from './ScheduleStatusTag';

const MAX_NAME_COUNT = 3;

const DETAIL_PLACEHOLDER = (
  <EmptyState icon={Repeat} title="Recurring work" message="Choose a schedule to see its next runs and its tasks." />
);

function ScheduleRow({ schedule, openId, onOpen }: ListSelection & { schedule: Schedule }): ReactNode {
  const now = useNow();
  const audienceText = useAudienceText(getAudience(schedule.taskDraft), MAX_NAME_COUNT);
  return (
    <ListRow
      title={schedule.taskDraft.title}
      subtitle={`${describeRecurrence(schedule)} · ${audienceText}`}
      isOpen={schedule.id === openId}
      onPress={() => onOpen(schedule.id)}
    >
      <Row wrap>
        <ScheduleStatusTag schedule={schedule} />
        {!schedule.paused && schedule.nextRunAt !== null && (
          <Text variant="bodySmall" tone="faint">
            {describeNextRun(schedule.nextRunAt, schedule.time, now)}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}

function ScheduleList(selection: ListSelection): ReactNode {
  const schedules = useServerList({ path: '/schedules', schema: scheduleSchema });
  const canCreate = usePermission('createTasks');
  const isEmpty = schedules.items.length === 0 && !schedules.isLoading && !schedules.error;
  return (
    <>
      {isEmpty ? (
        <EmptyState
          icon={Repeat}
          title="No schedules yet"
          message="A schedule hands out a task by itself every day, week or month."
        />
      ) : (
        <VirtualList
          data={schedules.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ScheduleRow schedule={item} {...selection} />}
          onEndReached={schedules.loadMore}
          contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
          ListFooterComponent={<ServerListFooter list={schedules} />}
        />
      )}
      {canCreate && <FloatingButton label="New schedule" icon={Plus} onPress={() => router.push('/schedules/new')} />}
    </>
  );
}

function SchedulePane({ scheduleId }: { scheduleId: string }): ReactNode {
  const [isDeleted, setIsDeleted] = useState(false);
  if (isDeleted) return DETAIL_PLACEHOLDER;
  return <ScheduleDetail scheduleId={scheduleId} onBack={null} onDeleted={() => setIsDeleted(true)} />;
}

export function SchedulesScreen(): ReactNode {
  return (
    <Screen title="Schedules" layout="fill" onBack={null}>
      <ListDetail
        getDetailHref={getSchedulePath}
        renderList={(selection) => <ScheduleList {...selection} />}
        renderDetail={(scheduleId) => <SchedulePane key={scheduleId} scheduleId={scheduleId} />}
        placeholder={DETAIL_PLACEHOLDER}
      />
    </Screen>
  );
}
