import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(commandNames = COMMAND_NAMES): string {
  const path =
    process.env.CHROMIUM_PATH ?? commandNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable.');
  return path;
}

/** Prefers the headless shell, which opens a page about twice as fast because it has no browser UI. */
export function findFastestChromium(): string {
  return findChromium(['chromium-headless-shell', ...COMMAND_NAMES]);
}
