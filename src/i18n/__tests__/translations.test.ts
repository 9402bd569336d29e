import PluralRules from 'intl-pluralrules/plural-rules';
import { LANGUAGE_CODES, type LanguageCode } from '../../domain/language';
import { createI18n } from '../createI18n';
import { loadArticles } from '../loadArticles';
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

/** Returns the translations, articles included, of the English texts that match `englishTerm`. */
function findTranslations(
  language: LanguageCode,
  englishTerm: RegExp,
): string[] {
  const getAllEntries = (code: LanguageCode) => [
    ...getEntries(code),
    ...flattenEntries(loadArticles(code), 'articles.'),
  ];
  const matchingKeys = getAllEntries('en')
    .filter(([, text]) => englishTerm.test(text.replace(PLACEHOLDER, '')))
    .map(([key]) => key);
  return getAllEntries(language)
    .filter(([key]) => matchingKeys.includes(key))
    .map(([, text]) => text);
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

describe('glossary terms', () => {
  // A word for "filtered" would also describe narrowband noise.
  it.each<[LanguageCode, string]>([
    ['es', 'muesca'],
    ['fr', 'encoche'],
    ['pa', 'ਨੌਚ'],
    ['ar', 'فجوة'],
    ['ur', 'کٹاؤ'],
    ['zh', '切迹'],
    ['ja', 'ノッチ'],
    ['vi', 'khuyết'],
  ])('%s always translates "notch" as %s', (language, term) => {
    const texts = findTranslations(language, /notch/i);

    expect(texts.filter(text => !text.toLowerCase().includes(term))).toEqual(
      [],
    );
  });

  it('Arabic names the ears wherever English says "binaural"', () => {
    const texts = findTranslations('ar', /binaural/i);

    expect(texts.filter(text => !text.includes('أذن'))).toEqual([]);
  });

  it('Spanish has different words for pitch, tone and match', () => {
    const { t } = createI18n('es', 'ES');

    expect([t('tune.pitch'), t('tune.pureTone'), t('tune.saved')]).toEqual([
      'Frecuencia',
      'Tono puro',
      'Resultado guardado',
    ]);
  });

  it('Spanish says "tono" only where English says "tone"', () => {
    const toneTranslations = findTranslations('es', /\btones?\b/i);
    const textsWithTono = getEntries('es')
      .map(([, text]) => text)
      .filter(text => /\btonos?\b/i.test(text));

    expect(toneTranslations).toEqual(expect.arrayContaining(textsWithTono));
  });
});
