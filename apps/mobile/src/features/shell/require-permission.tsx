import Lock from '@lucide/icons/icons/lock';
import type { Permission } from '@trm/domain/members/permissions';
import { useAtomValue, type Atom } from 'jotai';
import type { ComponentType, ReactNode } from 'react';
import { EmptyState } from '../../ui/states';
import { GO_HOME_ACTION } from './navigation';
import { createPermissionAtom } from './visibility';

/** Gates a route, however it is reached. */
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
    return <RouteScreen />;
  };
}

export function requirePermission(permission: Permission, RouteScreen: ComponentType): ComponentType {
  return gateScreen(createPermissionAtom(permission), RouteScreen);
}
