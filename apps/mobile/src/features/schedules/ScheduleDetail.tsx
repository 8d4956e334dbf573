import type { Schedule } from '@trm/domain/schedules/schemas';
import { getScheduleStatus } from '@trm/domain/schedules/status';
import { getAudience } from '@trm/domain/schedules/task-draft';
import { capitalize } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Fact, Facts } from '../../ui/Facts';
import { Row } from '../../ui/layout';
import { formatCalendarDate } from '../../ui/locale';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useMemberName } from '../members/member-names';
import { useMarkRecordRead } from '../notifications/use-mark-record-read';
import { useRecord } from '../sync/records';
import { formatDueOffset } from './DueOffsetField';
import { LatestTasks } from './LatestTasks';
import { NextRuns } from './NextRuns';
import { describeRecurrence, useAudienceText } from './schedule-text';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleLoader } from './ScheduleLoader';
import { ScheduleNotice } from './ScheduleNotice';
import { ScheduleStatusTag } from './ScheduleStatusTag';

const MAX_NAME_COUNT = 12;

function ScheduleFacts({ schedule }: { schedule: Schedule }): ReactNode {
  const { taskDraft, startDate, endDate } = schedule;
  const audienceText = useAudienceText(getAudience(taskDraft), MAX_NAME_COUNT);
  const creatorName = useMemberName(schedule.creatorId);
  const template = useRecord('template', taskDraft.templateId);
  return (
    <Facts>
      <Fact label="Goes to" value={audienceText} />
      <Fact label="Repeats" value={describeRecurrence(schedule)} />
      <Fact label="Due after" value={formatDueOffset(schedule.dueOffsetMinutes)} />
      <Fact label="Start date" value={formatCalendarDate(startDate)} />
      {endDate !== null && <Fact label="End date" value={formatCalendarDate(endDate)} />}
      {template && <Fact label="Form" value={template.name} />}
      <Fact label="Priority" value={capitalize(taskDraft.priority)} />
      {taskDraft.autoAccept && <Fact label="Review" value="Only if flagged" />}
      <Fact label="Created by" value={creatorName} />
    </Facts>
  );
}

interface ScheduleDetailProps {
  scheduleId: string;
  onBack?: null;
  onDeleted: () => void;
}

export function ScheduleDetail({ scheduleId, onBack, onDeleted }: ScheduleDetailProps): ReactNode {
  useMarkRecordRead(scheduleId);
  return (
    <ScheduleLoader scheduleId={scheduleId} onBack={onBack}>
      {(schedule) => (
        <Screen
          title={schedule.taskDraft.title}
          onBack={onBack}
          footer={<ScheduleActions schedule={schedule} onDeleted={onDeleted} />}
        >
          <Row>
            <ScheduleStatusTag schedule={schedule} />
          </Row>
          <ScheduleNotice schedule={schedule} />
          {schedule.taskDraft.description !== '' && <Text selectable>{schedule.taskDraft.description}</Text>}
          <ScheduleFacts schedule={schedule} />
          {getScheduleStatus(schedule) === 'active' && (
            <NextRuns recurrence={schedule} audience={getAudience(schedule.taskDraft)} scheduleId={schedule.id} />
          )}
          <LatestTasks schedule={schedule} />
        </Screen>
      )}
    </ScheduleLoader>
  );
}

export function ScheduleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScheduleDetail scheduleId={id} onDeleted={() => router.dismissTo('/schedules')} />;
}
