import { inspect } from 'node:util';
import { fakeLogger } from '../fakes/fakeLogger';

const expectedOperations = new Set<string>();
const allowedOperations = new Set<string>();

/** Declares that the current test logs an error for each of `operations`. */
export function expectLoggedErrors(...operations: string[]): void {
  operations.forEach(operation => expectedOperations.add(operation));
}

/** Accepts errors of `operations` in the current test, for faults that only some of its cases hit. */
export function allowLoggedErrors(...operations: string[]): void {
  operations.forEach(operation => allowedOperations.add(operation));
}

/** Fails on an undeclared or a missing log entry, then clears the log and the declarations. */
export function verifyLoggedErrors(): void {
  const entries = fakeLogger.entries.splice(0);
  const unexpectedEntry = entries.find(
    ({ operation }) =>
      !expectedOperations.has(operation) && !allowedOperations.has(operation),
  );
  const missingOperation = [...expectedOperations].find(
    operation => !entries.some(entry => entry.operation === operation),
  );
  expectedOperations.clear();
  allowedOperations.clear();

  if (unexpectedEntry) {
    const { operation, error } = unexpectedEntry;
    throw new Error(
      `Unexpected logged error in "${operation}": ${inspect(error)}`,
    );
  }
  if (missingOperation) {
    throw new Error(`Expected a logged error in "${missingOperation}"`);
  }
}
