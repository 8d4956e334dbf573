import Signpost from '@lucide/icons/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/states';
import { GO_HOME_ACTION } from './navigation';

export function NotFoundScreen(): ReactNode {
  return (
    <EmptyState
      icon={Signpost}
      title="Page not found"
      message="This link does not lead anywhere in the app."
      action={GO_HOME_ACTION}
    />
  );
}
