import type { Permission } from '@trm/domain/members/permissions';
import { useAtomValue, type Atom } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import { Suspense, type ComponentType, type ReactNode } from 'react';
import { EmptyState, LoadingState } from '../../ui/states';
import { GO_HOME_ACTION } from './navigation';
import { createPermissionAtom } from './visibility';

/** Gates a route, however it is reached. `RouteScreen` may be lazy. */
export function gateScreen(isAllowedAtom: Atom<boolean>, RouteScreen: ComponentType): ComponentType {
  return function GatedScreen(): ReactNode {
    if (!useAtomValue(isAllowedAtom)) {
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

export function requirePermission(permission: Permission, RouteScreen: ComponentType): ComponentType {
  return gateScreen(createPermissionAtom(permission), RouteScreen);
}
