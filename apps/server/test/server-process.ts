import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const ENTRY_POINT = fileURLToPath(new URL('../src/main.ts', import.meta.url));

/** Runs the production entry point in its own process, which is killed when the test ends. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
    env: { ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  const url = await new Promise<string>((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code} before listening`)));
    createInterface(child.stdout).on('line', (line) => {
      const [, address] = /listening at (http[^"]+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
  });
  return { url, exitCode, sendSignal: (signal: NodeJS.Signals) => child.kill(signal) };
}
