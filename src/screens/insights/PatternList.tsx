import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import type { Pattern } from '../../domain/insights/patterns';
import { PatternCard } from './PatternCard';

export function PatternList({ patterns }: { patterns: readonly Pattern[] }) {
  const { t } = useTranslation();
  if (patterns.length === 0) {
    return (
      <Notice
        icon="bulb-outline"
        title={t('insights.pattern.none')}
        message={t('insights.pattern.explanation')}
      />
    );
  }
  return patterns.map((pattern, index) => (
    <PatternCard key={index} pattern={pattern} />
  ));
}
