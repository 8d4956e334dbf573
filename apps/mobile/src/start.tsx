import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppProviders } from './AppProviders';
import type { AppServices } from './services';

const routeContext = require.context('./app');

/** Registers the app. `pendingServices` is a promise because a device reads its storage key from the keychain. */
export function startApp(pendingServices: Promise<AppServices>): void {
  function App(): ReactNode {
    const [services, setServices] = useState<AppServices>();
    useEffect(() => void pendingServices.then(setServices), []);
    return (
      services && (
        <AppProviders services={services}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      )
    );
  }
  registerRootComponent(App);
}
