import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { getConclusion } from '../../domain/exercises/exercise';
import type { CbtRecord, ExerciseId } from '../../domain/schemas/cbt';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AnswerCard } from './AnswerCard';

interface ExerciseSavedViewProps {
  exerciseId: ExerciseId;
  record: CbtRecord;
}

export function ExerciseSavedView({
  exerciseId,
  record,
}: ExerciseSavedViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conclusion = getConclusion(record);
  const title = t('exercises.saved.title');
  useAnnouncement(title);
  return (
    <Screen
      footer={<Button label={t('common.close')} onPress={navigation.goBack} />}
    >
      <EmptyState
        subject={exerciseId}
        title={title}
        message={t('exercises.saved.message')}
      >
        {conclusion && <AnswerCard {...conclusion} />}
      </EmptyState>
    </Screen>
  );
}
