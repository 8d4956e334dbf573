/** A start-up failure that the operator can fix. Its message is one sentence that names the setting. */
export class StartupError extends Error {}

export interface Stoppable {
  stop: () => Promise<void>;
}

/** Runs what `start` returns until SIGINT or SIGTERM. A `StartupError` is printed without its stack. */
export async function runUntilSignal(start: () => Promise<Stoppable>): Promise<void> {
  try {
    const service = await start();
    await new Promise((resolve) => {
      // `on`, not `once`: Ctrl-C under npm delivers SIGINT twice, and the second must not abort the drain.
      process.on('SIGINT', resolve).on('SIGTERM', resolve);
    });
    await service.stop();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
