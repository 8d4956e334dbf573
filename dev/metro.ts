import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { StartupError, type Stoppable } from '@trm/server/process';

export async function assertAppPortFree(port: number): Promise<void> {
  try {
    const probe = createServer().listen(port);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch (cause) {
    throw new StartupError(`Cannot serve the app on port ${port}; set APP_PORT to a free port.`, { cause });
  }
}

/** Starts Expo's dev server on the dev entry point. */
export function startMetro(port: number, serverUrl: string): Stoppable {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expoCli, 'start', '--port', String(port)], {
    cwd: new URL('mobile', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: serverUrl },
    // Piped, so that Expo neither clears the terminal nor takes over Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout.pipe(process.stdout);
  const exit = once(metro, 'exit');
  return {
    stop: async () => {
      metro.kill();
      await exit;
    },
  };
}
