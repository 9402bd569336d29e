import {
  findDuplicateRecord,
  type RecordLocation,
} from '../appData/duplicateRecords';
import { isRecord, type RawData } from '../appData/rawData';
import { type UserData, userDataSchema } from '../schemas/appData';
import { BackupError } from './BackupError';
import { identifyRecord } from './identifyRecord';

/** The longest real list inside a record has one date per day of use. */
const MAX_LIST_LENGTH = 50_000;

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

/**
 * zod collects an issue for every invalid value that it is given, which can
 * exhaust memory. It therefore gets one record at a time, and no oversized list.
 */
function parseField(data: RawData, key: keyof UserData): unknown {
  const schema = userDataSchema.shape[key];

  function parseValue(value: unknown, location: RecordLocation): unknown {
    const result = hasOversizedList(value) ? null : schema.safeParse(value);
    if (!result?.success) {
      throw new BackupError('invalidValue', identifyRecord(data, location));
    }
    return result.data;
  }

  const field = data[key];
  return Array.isArray(field) && field.some(isRecord)
    ? field.flatMap((record, index) => parseValue([record], { key, index }))
    : parseValue(field, { key });
}

function hasOversizedList(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  const children = Array.isArray(value) ? value : Object.values(value);
  return children.length > MAX_LIST_LENGTH || children.some(hasOversizedList);
}
