import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LinkRow } from '../../components/rows/LinkRow';
import { EXERCISES } from '../../domain/exercises/exercise';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useLocale';

export function ExerciseRow({ exerciseId }: { exerciseId: ExerciseId }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const records = useAppData(data => data.cbt);
  const hasDraft = useAppData(data => exerciseId in data.exerciseDrafts);

  function getDescription(): string {
    if (hasDraft) {
      return t('exercises.draft');
    }
    const isSavedToday = records.some(
      record => record.exerciseId === exerciseId && record.date === today,
    );
    return isSavedToday
      ? t('exercises.savedToday')
      : t(`exercises.description.${exerciseId}`);
  }

  return (
    <LinkRow
      title={t(`exercises.name.${exerciseId}`)}
      subtitle={joinDetails([
        t('units.minutes', { count: EXERCISES[exerciseId].durationMin }),
        getDescription(),
      ])}
      leading={<Thumbnail subject={exerciseId} />}
      isActive={hasDraft}
      onPress={() => navigation.navigate('Exercise', { exerciseId })}
    />
  );
}
