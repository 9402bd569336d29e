import { ARTICLE_IDS, READING_MINUTES } from '../../domain/help/articles';
import { LANGUAGE_CODES } from '../../domain/language';
import { type ArticleText, loadArticles } from '../loadArticles';

const WORDS_PER_MINUTE = 200;

function listTexts({ summary, sections, tips }: ArticleText): string[] {
  return [
    summary,
    ...sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]),
    ...tips,
  ];
}

function getStructure({ sections, tips }: ArticleText) {
  return {
    paragraphCounts: sections.map(({ paragraphs }) => paragraphs.length),
    tipCount: tips.length,
  };
}

describe.each(ARTICLE_IDS)('the article %s', articleId => {
  const englishArticle = loadArticles('en')[articleId];
  const englishTexts = listTexts(englishArticle);
  const readingMin =
    englishTexts.join(' ').split(' ').length / WORDS_PER_MINUTE;

  it('takes two to three minutes to read', () => {
    expect(readingMin).toBeGreaterThanOrEqual(2);
    expect(readingMin).toBeLessThanOrEqual(3);
  });

  it('states its reading time to the nearest minute', () => {
    expect(READING_MINUTES[articleId]).toBe(Math.round(readingMin));
  });

  describe.each(LANGUAGE_CODES.filter(code => code !== 'en'))(
    'in %s',
    language => {
      const article = loadArticles(language)[articleId];

      it('has every paragraph and tip', () => {
        expect(getStructure(article)).toEqual(getStructure(englishArticle));
      });

      it('has no empty or English text', () => {
        expect(
          listTexts(article).filter(
            text => !text || englishTexts.includes(text),
          ),
        ).toEqual([]);
      });
    },
  );
});
