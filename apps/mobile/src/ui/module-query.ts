import { queryOptions, type UnusedSkipTokenOptions } from '@tanstack/react-query';

export const MODULE_LOAD_FAILURE_MESSAGE = 'This needs a connection the first time.';

/**
 * Describes a dynamic import as a query. React's `lazy` cannot retry a failed download, and keeps its fallback on screen
 * for at least 300 ms.
 */
export function createModuleQuery<Module>(
  moduleName: string,
  importModule: () => Promise<Module>,
): UnusedSkipTokenOptions<Module> {
  return queryOptions<Module>({
    queryKey: ['module', moduleName],
    queryFn: importModule,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
