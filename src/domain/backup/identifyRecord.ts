import { type LocalDate, toLocalDate } from '../../utils/localDate';
import type { RecordLocation } from '../appData/duplicateRecords';
import { isRecord, type RawData } from '../appData/rawData';
import {
  dateTimeSchema,
  localDateSchema,
  nameSchema,
} from '../schemas/primitives';

/** A refused record, with the name or date by which the user knows it, if that is readable. */
export interface RejectedRecord extends RecordLocation {
  name?: string;
  date?: LocalDate;
}

export function identifyRecord(
  data: RawData,
  location: RecordLocation,
): RejectedRecord {
  const { key, index } = location;
  const records = data[key];
  const record: unknown =
    Array.isArray(records) && index !== undefined ? records[index] : null;
  if (!isRecord(record)) {
    return location;
  }
  const time = dateTimeSchema.safeParse(record.startedAt ?? record.createdAt);
  return {
    ...location,
    name: nameSchema.safeParse(record.name).data,
    date:
      localDateSchema.safeParse(record.date).data ??
      (time.success ? toLocalDate(new Date(time.data)) : undefined),
  };
}
