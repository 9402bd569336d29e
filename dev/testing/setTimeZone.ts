import { runInThisContext } from 'node:vm';

/** Sets the time zone that `Date` and new `Intl` formatters use. */
export function setTimeZone(timeZone: string): void {
  // Jest gives tests a copy of `process`; only the original resets V8's time zone cache.
  const hostProcess: NodeJS.Process = runInThisContext('process');
  hostProcess.env.TZ = timeZone;
}
