import type { Permission } from '@trm/domain/members/permissions';
import type { NotificationKind } from '@trm/domain/notifications/schemas';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Stamp from 'lucide-react-native/icons/stamp';
import Undo2 from 'lucide-react-native/icons/undo-2';

interface KindPresentation {
  icon: LucideIcon;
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
