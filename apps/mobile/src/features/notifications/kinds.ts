import AlarmClock from '@lucide/icons/icons/alarm-clock';
import CirclePause from '@lucide/icons/icons/circle-pause';
import ClipboardCheck from '@lucide/icons/icons/clipboard-check';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Flag from '@lucide/icons/icons/flag';
import Hand from '@lucide/icons/icons/hand';
import Stamp from '@lucide/icons/icons/stamp';
import Undo2 from '@lucide/icons/icons/undo-2';
import type { Permission } from '@trm/domain/members/permissions';
import type { NotificationKind } from '@trm/domain/notifications/schemas';
import type { IconData } from '../../ui/Icon';

interface KindPresentation {
  icon: IconData;
  toggleLabel: string;
  /** Only members with this permission are offered the toggle. */
  permission?: Permission;
}

export const KIND_PRESENTATIONS: Record<NotificationKind, KindPresentation> = {
  task_assigned: { icon: ClipboardList, toggleLabel: 'I’m given a task', permission: 'completeTasks' },
  task_returned: { icon: Undo2, toggleLabel: 'My task is returned', permission: 'completeTasks' },
  task_due: { icon: AlarmClock, toggleLabel: 'My task is due in 24 hours', permission: 'completeTasks' },
  task_submitted: { icon: ClipboardCheck, toggleLabel: 'A task is submitted for my review', permission: 'reviewTasks' },
  task_flagged: { icon: Flag, toggleLabel: 'A submission has an unexpected answer', permission: 'reviewTasks' },
  request_submitted: { icon: Hand, toggleLabel: 'A request needs my decision', permission: 'decideRequests' },
  request_decided: { icon: Stamp, toggleLabel: 'My request is approved or rejected' },
  schedule_paused: { icon: CirclePause, toggleLabel: 'My schedule is paused automatically', permission: 'reviewTasks' },
};
