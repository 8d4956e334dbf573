import CloudOff from '@lucide/icons/icons/cloud-off';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { createModuleQuery, MODULE_LOAD_FAILURE_MESSAGE } from '../../ui/module-query';
import { EmptyState, LoadingState } from '../../ui/states';

/** A screen whose code is not in the first bundle. `screenName` must be unique. */
export function createLazyScreen(
  screenName: string,
  importScreen: () => Promise<{ default: ComponentType }>,
): ComponentType {
  const screenQuery = createModuleQuery(screenName, importScreen);
  return function LazyScreen(): ReactNode {
    const { data: screenModule, isError, refetch } = useQuery(screenQuery);
    if (screenModule) return <screenModule.default />;
    if (!isError) return <LoadingState />;
    return (
      <EmptyState
        icon={CloudOff}
        title="Can’t open this screen"
        message={MODULE_LOAD_FAILURE_MESSAGE}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  };
}
