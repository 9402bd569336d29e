import type { z } from 'zod';
import {
  findDuplicateRecord,
  type RecordLocation,
} from '../appData/duplicateRecords';
import { isRecord, type RawData } from '../appData/rawData';
import { type UserData, userDataSchema } from '../schemas/appData';
import { BackupError } from './BackupError';
import { identifyRecord } from './identifyRecord';

// zod collects an issue for every invalid value that it is given, which can
// exhaust memory. These two bound the values that it sees at a time.
const BATCH_SIZE = 100;
/** The longest real list inside a record has one date per day of use. */
const MAX_NESTED_LIST_LENGTH = 50_000;

/** Throws `BackupError` for the first invalid or duplicate record. */
export function parseUserData(data: RawData): UserData {
  const userData = Object.fromEntries(
    userDataSchema.keyof().options.map(key => [key, parseField(data, key)]),
  ) as UserData;
  const duplicate = findDuplicateRecord(userData);
  if (duplicate) {
    throw new BackupError('duplicateRecord', identifyRecord(data, duplicate));
  }
  return userData;
}

function parseField(data: RawData, key: keyof UserData): unknown {
  const value = data[key];
  if (Array.isArray(value) && value.length > 0) {
    return parseRecords(data, key, value);
  }
  const result = userDataSchema.shape[key].safeParse(value);
  if (!result.success) {
    throw createInvalidValueError(data, { key });
  }
  return result.data;
}

function parseRecords(
  data: RawData,
  key: keyof UserData,
  records: unknown[],
): unknown[] {
  const oversizedIndex = records.findIndex(hasOversizedList);
  if (oversizedIndex !== -1) {
    throw createInvalidValueError(data, { key, index: oversizedIndex });
  }
  const schema: z.ZodType = userDataSchema.shape[key];
  const batches: unknown[] = [];
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    const result = schema.safeParse(records.slice(offset, offset + BATCH_SIZE));
    if (!result.success) {
      const [indexInBatch = 0] = result.error.issues[0]?.path ?? [];
      throw createInvalidValueError(data, {
        key,
        index: offset + Number(indexInBatch),
      });
    }
    batches.push(result.data);
  }
  return batches.flat();
}

function hasOversizedList(record: unknown): boolean {
  return (
    isRecord(record) &&
    Object.values(record).some(
      value => Array.isArray(value) && value.length > MAX_NESTED_LIST_LENGTH,
    )
  );
}

function createInvalidValueError(data: RawData, location: RecordLocation) {
  return new BackupError('invalidValue', identifyRecord(data, location));
}
