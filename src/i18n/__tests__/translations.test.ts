import PluralRules from 'intl-pluralrules/plural-rules';
import { LANGUAGE_CODES, type LanguageCode } from '../../domain/language';
import { loadTranslation } from '../loadTranslation';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
/** Shorter texts, such as units and names, may be the same in several languages. */
const MIN_SENTENCE_WORD_COUNT = 4;

function flattenEntries(resource: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenEntries(value, `${keyPrefix}${key}.`),
  );
}

function getEntries(language: LanguageCode): [string, string][] {
  return flattenEntries(loadTranslation(language));
}

/** The zero, one and two forms may spell their count out. */
function getRequiredPlaceholders(key: string, text: string): string[] {
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return (text.match(PLACEHOLDER) ?? [])
    .filter(
      placeholder => !(isCountOptional && placeholder === COUNT_PLACEHOLDER),
    )
    .sort();
}

function countWords(text: string): number {
  return text.replace(PLACEHOLDER, '').match(/[A-Za-z]+/g)?.length ?? 0;
}

const englishTexts = new Map(getEntries('en'));

function getEnglishText(key: string): string {
  return englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

describe.each(LANGUAGE_CODES)('the %s translation', language => {
  const entries = getEntries(language);

  it('has every key, in each plural form that the polyfill defines', () => {
    const { pluralCategories } = new PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(entries.map(([key]) => key).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  it('has the same placeholders as English', () => {
    expect(
      entries.map(([key, text]) => [key, getRequiredPlaceholders(key, text)]),
    ).toEqual(
      entries.map(([key]) => [
        key,
        getRequiredPlaceholders(key, getEnglishText(key)),
      ]),
    );
  });

  it('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each(LANGUAGE_CODES.filter(language => language !== 'en'))(
  'the %s translation has no sentence left in English',
  language => {
    const untranslatedEntries = getEntries(language).filter(
      ([key, text]) =>
        text === getEnglishText(key) &&
        countWords(text) >= MIN_SENTENCE_WORD_COUNT,
    );

    expect(untranslatedEntries).toEqual([]);
  },
);
