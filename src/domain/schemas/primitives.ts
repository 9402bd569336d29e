import { z } from 'zod';
import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '../hearing/frequency';

export const MAX_NAME_LENGTH = 40;

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const countSchema = z.int().min(0);
export const volumeSchema = z.number().min(0).max(1);
export const frequencyHzSchema = z
  .number()
  .min(MIN_FREQUENCY_HZ)
  .max(MAX_FREQUENCY_HZ);
export const localDateSchema = z.iso.date();

/** Accepts any UTC offset and yields `toISOString()` form, so string order is time order. */
export const dateTimeSchema = z
  .string()
  .overwrite(normalizeDateTime)
  .pipe(z.iso.datetime({ precision: z.TimePrecision.Millisecond }));

const ISO_STRING_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;
const offsetDateTimeSchema = z.iso.datetime({ offset: true });

/** Returns an invalid `value` unchanged. */
function normalizeDateTime(value: string): string {
  // Stored values are already normal; reformatting them would dominate the launch time.
  if (
    value.length === ISO_STRING_LENGTH &&
    value.includes('T') &&
    value.endsWith('Z')
  ) {
    return value;
  }
  // Other tools write a space for the `T`, or no colon in the offset.
  const isoText = value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return offsetDateTimeSchema.safeParse(isoText).success
    ? new Date(isoText).toISOString()
    : value;
}
