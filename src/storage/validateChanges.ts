import { z } from 'zod';
import { findCollectionWithDuplicates } from '../domain/appData/duplicateRecords';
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
    const { error } = schema.safeParse(
      omitStoredRecords(value, storedData[key]),
    );
    if (error) {
      throw new DataValidationError(key, z.prettifyError(error));
    }
  }
  const collection = findCollectionWithDuplicates(changes);
  if (collection !== undefined) {
    throw new DataValidationError(collection, 'records must be unique');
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
