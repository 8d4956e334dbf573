import type { Atom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Inbox from 'lucide-react-native/icons/inbox';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import { unreadCountAtom } from '../notifications/unread';
import { canOverseeAtom, createPermissionAtom } from './visibility';

export interface Destination {
  path: string;
  /** Another path under which this destination is the current one. */
  relatedPath?: string;
  label: string;
  icon: LucideIcon;
  /** Without it, every member sees the destination. */
  isVisibleAtom?: Atom<boolean>;
  countAtom?: Atom<number>;
}

export const DESTINATIONS: Destination[] = [
  { path: '/', label: 'Home', icon: ClipboardList },
  { path: '/inbox', label: 'Inbox', icon: Inbox, countAtom: unreadCountAtom },
  { path: '/overview', relatedPath: '/results', label: 'Overview', icon: ChartColumn, isVisibleAtom: canOverseeAtom },
  { path: '/schedules', label: 'Schedules', icon: Repeat, isVisibleAtom: createPermissionAtom('reviewTasks') },
  { path: '/imports', label: 'Import', icon: FileSpreadsheet, isVisibleAtom: createPermissionAtom('reviewTasks') },
  { path: '/settings', label: 'Settings', icon: Settings },
];
