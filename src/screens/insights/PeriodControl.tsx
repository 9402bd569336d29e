import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { type Period, PERIODS } from '../../domain/insights/periodSummary';

interface PeriodControlProps {
  period: Period;
  onSelect(period: Period): void;
}

export function PeriodControl({ period, onSelect }: PeriodControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('insights.period.label')}
      options={PERIODS.map(value => ({
        value,
        label: t(`insights.period.${value}.shortName`),
      }))}
      selectedValue={period}
      onSelect={onSelect}
    />
  );
}
