export { ArticleRow } from './ArticleRow';
export { ArticleScreen } from './ArticleScreen';
export { LearnScreen } from './LearnScreen';
