import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { StartupGate } from './features/monitoring/StartupGate';
import type { AppServices } from './services';

const routeContext = require.context('./app');

/** Registers the app. `pendingServices` is a promise because a device reads its storage key from the keychain. */
export function startApp(pendingServices: Promise<AppServices>): void {
  // The web app's content security policy forbids `eval`, and would report Zod's test for it.
  z.config({ jitless: true });

  function App(): ReactNode {
    return (
      <StartupGate pendingServices={pendingServices}>
        <ExpoRoot context={routeContext} />
      </StartupGate>
    );
  }
  registerRootComponent(App);
}
