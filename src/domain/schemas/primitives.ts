import { z } from 'zod';
import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '../frequency';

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
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .overwrite(normalizeDateTime);

const ISO_STRING_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

function normalizeDateTime(value: string): string {
  // Stored values are already normal; reformatting them would dominate the launch time.
  const isNormal = value.length === ISO_STRING_LENGTH && value.endsWith('Z');
  return isNormal ? value : (new Date(value).toJSON() ?? value);
}
