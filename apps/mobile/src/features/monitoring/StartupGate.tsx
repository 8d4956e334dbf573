import { reloadAppAsync } from 'expo';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppProviders } from '../../AppProviders';
import type { AppServices } from '../../services';
import { AppThemeProvider } from '../../ui/AppThemeProvider';
import { FailureScreen } from './FailureScreen';

type StartupGateProps = PropsWithChildren<{ pendingServices: Promise<AppServices> }>;

/** Renders `children` inside the app's providers once `pendingServices` resolves, or a message if it rejects. */
export function StartupGate({ pendingServices, children }: StartupGateProps): ReactNode {
  const [services, setServices] = useState<AppServices>();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => void pendingServices.then(setServices, () => setHasFailed(true)), [pendingServices]);

  if (!hasFailed) return services && <AppProviders services={services}>{children}</AppProviders>;
  return (
    <AppThemeProvider>
      <FailureScreen
        title="The app couldn’t start"
        message="Nothing has been deleted. If trying again doesn’t help, restart the device or ask your admin."
        action={{ label: 'Try again', onPress: () => void reloadAppAsync() }}
      />
    </AppThemeProvider>
  );
}
