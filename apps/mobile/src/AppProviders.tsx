import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Provider } from 'jotai';
import { useHydrateAtoms } from 'jotai/utils';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { servicesAtom, type AppServices } from './services';
import { AppThemeProvider } from './ui/AppThemeProvider';

type ProviderProps = PropsWithChildren<{ services: AppServices }>;

// Requests are tried whatever the device reports about its network, and a failure offers Retry.
const REQUEST_DEFAULTS = { networkMode: 'always', retry: false } as const;

function ServicesProvider({ services, children }: ProviderProps): ReactNode {
  useHydrateAtoms([[servicesAtom, services]]);
  return children;
}

export function AppProviders({ services, children }: ProviderProps): ReactNode {
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: REQUEST_DEFAULTS, mutations: { ...REQUEST_DEFAULTS, gcTime: 0 } } }),
  );
  return (
    <Provider>
      <ServicesProvider services={services}>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>{children}</AppThemeProvider>
        </QueryClientProvider>
      </ServicesProvider>
    </Provider>
  );
}
