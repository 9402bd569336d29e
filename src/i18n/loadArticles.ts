import type { ArticleId } from '../domain/help/articles';
import type { LanguageCode } from '../domain/language';

export interface ArticleText {
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
  tips: string[];
}

type Articles = Record<ArticleId, ArticleText>;

// Apart from the other translations, so that launch evaluates no article.
const ARTICLE_LOADERS: Record<LanguageCode, () => Articles> = {
  en: () => require('./locales/en/learn.json'),
  es: () => require('./locales/es/learn.json'),
  fr: () => require('./locales/fr/learn.json'),
  pa: () => require('./locales/pa/learn.json'),
  ar: () => require('./locales/ar/learn.json'),
  ur: () => require('./locales/ur/learn.json'),
  zh: () => require('./locales/zh/learn.json'),
  ja: () => require('./locales/ja/learn.json'),
  vi: () => require('./locales/vi/learn.json'),
};

export function loadArticles(language: LanguageCode): Articles {
  return ARTICLE_LOADERS[language]();
}
