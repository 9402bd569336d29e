export interface LogEntry {
  operation: string;
  error: unknown;
}

/** One log for all fake services, so that `setupTests` can check it after each test. */
export const fakeLogger = {
  entries: [] as LogEntry[],
  logError(operation: string, error: unknown) {
    this.entries.push({ operation, error });
  },
};
