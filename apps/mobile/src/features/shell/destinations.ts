import type { Atom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';

export interface Destination {
  path: string;
  label: string;
  icon: LucideIcon;
  /** Without it, every member sees the destination. */
  isVisibleAtom?: Atom<boolean>;
  countAtom?: Atom<number>;
}

export const DESTINATIONS: Destination[] = [
  { path: '/', label: 'Home', icon: ClipboardList },
  { path: '/settings', label: 'Settings', icon: Settings },
];
