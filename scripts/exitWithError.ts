/** Ends a script whose top-level promise has rejected. */
export function exitWithError(error: unknown): void {
  console.error(error);
  process.exitCode = 1;
}
