/** Stored or imported data before validation. */
export type RawData = Record<string, unknown>;

export function isRecord(value: unknown): value is RawData {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns any other `value` unchanged, for the schema to reject. */
export function mapRecord(
  value: unknown,
  convert: (record: RawData) => RawData,
): unknown {
  return isRecord(value) ? convert(value) : value;
}

/** Applies `mapRecord` to each element of an array. */
export function mapRecords(
  value: unknown,
  convert: (record: RawData) => RawData,
): unknown {
  return Array.isArray(value)
    ? value.map(element => mapRecord(element, convert))
    : value;
}

export function listRecords(value: unknown): RawData[] {
  return Array.isArray(value) ? value.filter(isRecord) : [];
}
