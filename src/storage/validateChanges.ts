import { z } from 'zod';
import { findDuplicateRecord } from '../domain/appData/duplicateRecords';
import { type AppData, appDataSchema } from '../domain/schemas/appData';
import { DataValidationError } from './storageErrors';

const SCHEMAS_BY_KEY: Record<string, z.ZodType> = appDataSchema.shape;

/** Throws `DataValidationError` for a value that a later launch or restore would reject. */
export function validateChanges(
  changes: Partial<AppData>,
  validData: Record<string, unknown>,
): void {
  for (const [key, value] of Object.entries(changes)) {
    const schema = SCHEMAS_BY_KEY[key];
    if (schema === undefined || value === undefined) {
      throw new DataValidationError(key, 'unknown key or undefined value');
    }
    const { error } = schema.safeParse(omitValidRecords(value, validData[key]));
    if (error) {
      throw new DataValidationError(key, z.prettifyError(error));
    }
  }
  const duplicate = findDuplicateRecord(changes);
  if (duplicate) {
    throw new DataValidationError(duplicate.key, 'records must be unique');
  }
}

/** Records are immutable, so one that was valid need not be parsed again. */
function omitValidRecords(value: unknown, validValue: unknown): unknown {
  if (!Array.isArray(value) || !Array.isArray(validValue)) {
    return value;
  }
  const validRecords = new Set<unknown>(validValue);
  return value.filter(record => !validRecords.has(record));
}
