import type { Logger } from '../services/Logger';

export const LOG_PREFIX = '[Sotto]';

const STACK_FRAME = /^\s+at /;

function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `Thrown value of type ${typeof error}`;
  }
  // The message of a JSON syntax error quotes the parsed text.
  const message = error.name === 'SyntaxError' ? '' : error.message;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  return [`${error.name}: ${message}`, ...frames].join('\n');
}

/** React Native sends `console.error` to logcat and to iOS's unified log, in release builds too. */
export function createSystemLogger(output: {
  error(message: string): void;
}): Logger {
  return {
    logError: (operation, error) =>
      output.error(`${LOG_PREFIX} ${operation} ${describeError(error)}`),
  };
}
