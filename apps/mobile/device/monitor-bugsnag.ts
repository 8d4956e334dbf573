import Bugsnag, { type Config, type Event } from '@bugsnag/expo';
import type { Monitor } from '../src/features/monitoring/monitor';

// Matches every metadata key but those of a Breadcrumb. Bugsnag copies a thrown value that is not an Error there.
const NON_BREADCRUMB_KEY = /^(?!(step|size)$)/;

/** An error's message can quote any input, and no pattern recognises a form value, so none is sent. */
function removeErrorMessages(event: Event): void {
  for (const error of event.errors) {
    // A line of the message such as "at 10:30" is parsed as a stack frame.
    error.stacktrace = error.stacktrace.filter(({ file }) => file && !error.errorMessage.includes(file));
    error.errorMessage = '[REDACTED]';
  }
}

export function createBugsnagMonitor(config: Pick<Config, 'apiKey' | 'endpoints'>): Monitor {
  const client = Bugsnag.createClient({
    ...config,
    autoTrackSessions: false,
    // Automatic breadcrumbs hold URLs and console arguments. Manual ones are always enabled.
    enabledBreadcrumbTypes: [],
    redactedKeys: [NON_BREADCRUMB_KEY],
    onError: removeErrorMessages,
    logger: null,
  });
  return {
    reportError: (error) => client.notify(error instanceof Error ? error : new Error('A non-Error value was thrown')),
    leaveBreadcrumb: ({ type, ...metadata }) => client.leaveBreadcrumb(type, metadata),
  };
}
