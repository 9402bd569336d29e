import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EXERCISES } from '../../domain/exercises/exercise';
import { RELAXATION_DURATIONS_MIN } from '../../domain/exercises/muscleRelaxation';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';

/** Returns the content and action of a row or card that opens an exercise, or its draft. */
export function useExerciseLink(exerciseId: ExerciseId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const records = useAppData(data => data.cbt);
  const hasDraft = useAppData(data => exerciseId in data.exerciseDrafts);
  const durationText =
    exerciseId === 'muscleRelaxation'
      ? t('exercises.durationChoice', {
          shortMin: RELAXATION_DURATIONS_MIN.short,
          longMin: RELAXATION_DURATIONS_MIN.long,
        })
      : t('units.minutes', { count: EXERCISES[exerciseId].durationMin });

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

  return {
    title: t(`exercises.name.${exerciseId}`),
    details: [durationText, getDescription()],
    isActive: hasDraft,
    onPress: () =>
      navigation.navigate('Exercise', {
        exerciseId,
        shouldResumeDraft: hasDraft,
      }),
  };
}
