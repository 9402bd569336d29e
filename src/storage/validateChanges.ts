import { z } from 'zod';
import { findDuplicateRecord } from '../domain/appData/duplicateRecords';
import { type AppData, appDataSchema } from '../domain/schemas/appData';
import { DataValidationError } from './storageErrors';

const SCHEMAS_BY_KEY: Record<string, z.ZodType> = appDataSchema.shape;

/** Throws `DataValidationError` for a value that a later launch or restore would reject. */
export function validateChanges(
  changes: Partial<AppData>,
  storedData: Record<string, unknown>,
): void {
  for (const [key, value] of Object.entries(changes)) {
    const schema = SCHEMAS_BY_KEY[key];
    if (schema === undefined || value === undefined) {
      throw new DataValidationError(key, 'unknown key or undefined value');
    }
    const newValue = omitStoredRecords(value, storedData[key]);
    // `z.validate` builds no copy of a valid value, but describes no error either.
    const error = z.validate(schema, newValue)
      ? undefined
      : schema.safeParse(newValue).error;
    if (error) {
      throw new DataValidationError(key, z.prettifyError(error));
    }
  }
  const duplicate = findDuplicateRecord(changes);
  if (duplicate) {
    throw new DataValidationError(duplicate.key, 'records must be unique');
  }
}

/** Stored records are immutable and already valid, so a save parses only the new ones. */
function omitStoredRecords(value: unknown, storedValue: unknown): unknown {
  if (!Array.isArray(value) || !Array.isArray(storedValue)) {
    return value;
  }
  const storedRecords = new Set<unknown>(storedValue);
  return value.filter(record => !storedRecords.has(record));
}
