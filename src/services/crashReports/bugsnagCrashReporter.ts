import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './CrashReporter';

/** The metadata sections to which Bugsnag copies a thrown value that is not an Error. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'error cause',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
];

/**
 * Messages and metadata can quote a transcript or a CV. The error class and stack locate a fault
 * without them. Bugsnag still sends the event if this function throws.
 */
function removeUserText(event: Event): void {
  for (const error of event.errors) {
    // The stack parser also reads the lines of a multi-line message as frames.
    error.stacktrace = error.stacktrace.filter(
      (frame) => frame.lineNumber !== undefined && !error.errorMessage.includes(frame.file),
    );
    error.errorMessage = '[removed]';
  }
  THROWN_VALUE_SECTIONS.forEach((section) => event.clearMetadata(section));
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
