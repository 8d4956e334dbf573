import CalendarCheck from '@lucide/icons/icons/calendar-check';
import Pause from '@lucide/icons/icons/pause';
import Repeat from '@lucide/icons/icons/repeat';
import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import type { Schedule } from '@trm/domain/schedules/schemas';
import { getScheduleStatus, type ScheduleStatus } from '@trm/domain/schedules/status';
import type { ReactNode } from 'react';
import { Tag, type TagProps } from '../../ui/Tag';

const TAGS_BY_STATUS: Record<ScheduleStatus, TagProps> = {
  active: { label: 'Active', icon: Repeat, tone: 'success' },
  paused: { label: 'Paused', icon: Pause, tone: 'warning' },
  blocked: { label: 'Paused, needs attention', icon: TriangleExclamationPoint, tone: 'danger' },
  ended: { label: 'Ended', icon: CalendarCheck, tone: 'neutral' },
};

export function ScheduleStatusTag({ schedule }: { schedule: Schedule }): ReactNode {
  return <Tag {...TAGS_BY_STATUS[getScheduleStatus(schedule)]} />;
}
