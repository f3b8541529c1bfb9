import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './CrashReporter';

/**
 * Messages and metadata can quote a transcript or a CV. The error class and stack locate a fault
 * without them. Bugsnag still sends the event if this function throws, so it only assigns.
 */
function removeUserText(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '[removed]';
    // The stack parser reads the lines of a multi-line message as frames without a line number.
    error.stacktrace = error.stacktrace.filter((frame) => frame.lineNumber !== undefined);
  }
  event.clearMetadata('error');
  event.clearMetadata('unhandledRejection handler');
  event.clearMetadata('notify()');
}

/** Reports nothing without `apiKey`. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined };

  Bugsnag.start({
    apiKey,
    enabledBreadcrumbTypes: [],
    autoTrackSessions: false,
    onError: removeUserText,
  });
  return { reportError: (error) => Bugsnag.notify(error) };
}
