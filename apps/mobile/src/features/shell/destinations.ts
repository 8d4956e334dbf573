import ChartColumn from '@lucide/icons/icons/chart-column';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import Inbox from '@lucide/icons/icons/inbox';
import Repeat from '@lucide/icons/icons/repeat';
import Settings from '@lucide/icons/icons/settings';
import type { Atom } from 'jotai';
import type { IconData } from '../../ui/Icon';
import { unreadCountAtom } from '../notifications/unread';
import { canOverseeAtom, createPermissionAtom } from './visibility';

export interface Destination {
  path: string;
  /** Another path under which this destination is the current one. */
  relatedPath?: string;
  label: string;
  icon: IconData;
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
