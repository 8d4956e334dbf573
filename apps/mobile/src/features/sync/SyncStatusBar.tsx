import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { useIsOffline } from './client';

export function SyncStatusBar(): ReactNode {
  return useIsOffline() && <Banner tone="warning" icon={CloudOff} message="Offline – showing saved data" />;
}
