import { useTranslation } from 'react-i18next';
import { getRecordDate, isExerciseId } from '../../domain/exercises/exercise';
import type { CbtRecord } from '../../domain/schemas/cbt';
import { useDayLabel } from '../../hooks/useDayLabel';

export function useRecordLabels(record: CbtRecord) {
  const { t } = useTranslation();
  return {
    name: isExerciseId(record.exerciseId)
      ? t(`exercises.name.${record.exerciseId}`)
      : t('exercises.records.unknownName'),
    date: useDayLabel(getRecordDate(record)),
  };
}
