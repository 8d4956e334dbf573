import type { Schedule } from '@trm/domain/schedules/schemas';
import { getScheduleStatus, type ScheduleStatus } from '@trm/domain/schedules/status';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Tag, type TagProps } from '../../ui/Tag';

const TAGS_BY_STATUS: Record<ScheduleStatus, TagProps> = {
  active: { label: 'Active', icon: Repeat, tone: 'success' },
  paused: { label: 'Paused', icon: Pause, tone: 'warning' },
  blocked: { label: 'Paused, needs attention', icon: TriangleAlert, tone: 'danger' },
  ended: { label: 'Ended', icon: CalendarCheck, tone: 'neutral' },
};

export function ScheduleStatusTag({ schedule }: { schedule: Schedule }): ReactNode {
  return <Tag {...TAGS_BY_STATUS[getScheduleStatus(schedule)]} />;
}
