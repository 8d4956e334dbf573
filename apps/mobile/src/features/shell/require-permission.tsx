import type { Permission } from '@trm/domain/members/permissions';
import Lock from 'lucide-react-native/icons/lock';
import { Suspense, type ComponentType, type ReactNode } from 'react';
import { EmptyState, LoadingState } from '../../ui/states';
import { usePermission } from '../sync/records';
import { GO_HOME_ACTION } from './navigation';

/** Gates a route by role, however it is reached. `RouteScreen` may be lazy. */
export function requirePermission(permission: Permission, RouteScreen: ComponentType): ComponentType {
  return function GatedScreen(): ReactNode {
    if (!usePermission(permission)) {
      return (
        <EmptyState
          icon={Lock}
          title="Not available to you"
          message="Your role does not include this. An admin can change your roles."
          action={GO_HOME_ACTION}
        />
      );
    }
    return (
      <Suspense fallback={<LoadingState />}>
        <RouteScreen />
      </Suspense>
    );
  };
}
