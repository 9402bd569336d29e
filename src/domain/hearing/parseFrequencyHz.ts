import { isFrequencyInRange } from './frequency';

/** Arabic-Indic, Extended Arabic-Indic and Gurmukhi, each from 0 to 9. */
const NON_LATIN_DIGITS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '੦੧੨੩੪੫੬੭੮੯'].join('');
const NON_LATIN_DIGIT = new RegExp(`[${NON_LATIN_DIGITS}]`, 'g');
/** Spaces, direction marks, and the characters that only ever group digits. */
const IGNORED_CHARACTER = /[\s\u200e\u200f\u2066-\u2069'’٬]/g;
const SEPARATOR = /[,٫،]/g;
/** A separator before exactly three digits groups thousands; any other is a decimal point. */
const GROUP_SEPARATOR = /\.(?=\d{3}(?!\d))/g;
const NUMBER_WITH_UNIT = /^([\d.]+)(k?)(?:hz)?$/;

/**
 * Reads a typed pitch such as `6000`, `6,000`, `6 000 Hz`, `٦٠٠٠` or `6.5k`.
 * Returns null unless it is a number within the pitch range.
 */
export function parseFrequencyHz(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(NON_LATIN_DIGIT, digit =>
      String(NON_LATIN_DIGITS.indexOf(digit) % 10),
    )
    .replace(IGNORED_CHARACTER, '')
    .replace(SEPARATOR, '.');
  const [, digits = '', kiloPrefix] =
    NUMBER_WITH_UNIT.exec(normalizedText) ?? [];
  const frequencyHz = Math.round(
    kiloPrefix
      ? Number(digits) * 1000
      : Number(digits.replace(GROUP_SEPARATOR, '')),
  );
  return isFrequencyInRange(frequencyHz) ? frequencyHz : null;
}
