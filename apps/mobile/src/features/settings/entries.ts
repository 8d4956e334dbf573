import ListChecks from 'lucide-react-native/icons/list-checks';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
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
    path: '/settings/templates',
    label: 'Templates',
    description: 'The forms that people fill in',
    icon: ListChecks,
    isVisibleAtom: createPermissionAtom('manageTemplates'),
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
];
