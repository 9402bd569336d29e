/** The developer's log. It stays on the phone. */
export interface Logger {
  /**
   * `operation` is a constant such as `playback.start`. Neither it nor the
   * message of `error` may hold user text, ratings or the name of a user's file.
   */
  logError(operation: string, error: unknown): void;
}

/** Returns a `catch` callback that logs the rejection. */
export function createErrorHandler(
  logger: Logger,
  operation: string,
): (error: unknown) => void {
  return error => logger.logError(operation, error);
}
