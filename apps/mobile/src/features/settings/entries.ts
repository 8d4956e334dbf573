import Bell from '@lucide/icons/icons/bell';
import Columns3 from '@lucide/icons/icons/columns-3';
import ListChecks from '@lucide/icons/icons/list-checks';
import MapPin from '@lucide/icons/icons/map-pin';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import Stamp from '@lucide/icons/icons/stamp';
import Store from '@lucide/icons/icons/store';
import User from '@lucide/icons/icons/user';
import Users from '@lucide/icons/icons/users';
import type { Destination } from '../shell/destinations';
import { createPermissionAtom } from '../shell/visibility';

export interface SettingsEntry extends Omit<Destination, 'countAtom'> {
  description: string;
}

const isAdminAtom = createPermissionAtom('administer');

export const ORGANISATION_ENTRIES: SettingsEntry[] = [
  {
    path: '/settings/members',
    label: 'Members',
    description: 'Invites, roles and access',
    icon: Users,
    isVisibleAtom: isAdminAtom,
  },
  {
    path: '/settings/sites',
    label: 'Sites',
    description: 'For organisations with several shops',
    icon: MapPin,
    isVisibleAtom: isAdminAtom,
  },
  {
    path: '/settings/templates',
    label: 'Templates',
    description: 'The forms that people fill in',
    icon: ListChecks,
    isVisibleAtom: createPermissionAtom('manageTemplates'),
  },
  {
    path: '/settings/request-types',
    label: 'Request types',
    description: 'What people can ask for, and who decides',
    icon: Stamp,
    isVisibleAtom: isAdminAtom,
  },
  {
    path: '/settings/mappings',
    label: 'Saved mappings',
    description: 'How your spreadsheets become tasks',
    icon: Columns3,
    isVisibleAtom: createPermissionAtom('createTasks'),
  },
  {
    path: '/settings/organisation',
    label: 'Organisation',
    description: 'Name, time zone and currency',
    icon: Store,
    isVisibleAtom: isAdminAtom,
  },
];

export const PERSONAL_ENTRIES: SettingsEntry[] = [
  { path: '/settings/profile', label: 'Profile', description: 'Your name and roles', icon: User },
  { path: '/settings/notifications', label: 'Notifications', description: 'What you hear about, and how', icon: Bell },
  { path: '/settings/sync', label: 'Sync', description: 'What is waiting to be sent', icon: RefreshCw },
];
