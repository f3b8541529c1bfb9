export type CrashReporter = { reportError(error: Error): void };
