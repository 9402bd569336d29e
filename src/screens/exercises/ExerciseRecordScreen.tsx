import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { PageTitle } from '../../components/text/PageTitle';
import {
  getAnsweredQuestions,
  isExerciseId,
} from '../../domain/exercises/exercise';
import type { CbtRecord } from '../../domain/schemas/cbt';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useAppDataReader } from '../../hooks/useAppData';
import type { StackScreenProps } from '../../navigation/routes';
import { deleteExerciseRecord } from '../../state/exerciseActions';
import { AnswerCard } from './AnswerCard';
import { useRecordLabels } from './useRecordLabels';

export function ExerciseRecordScreen({
  route,
}: StackScreenProps<'ExerciseRecord'>) {
  const readAppData = useAppDataReader();
  // Read once, so that a deleted record stays visible during the closing transition.
  const [record] = useState(() =>
    readAppData().cbt.find(({ id }) => id === route.params.recordId),
  );
  const subject =
    record && isExerciseId(record.exerciseId)
      ? record.exerciseId
      : 'thoughtRecord';
  return (
    <HeroScreen isCompact subject={subject} header={<ScreenHeader />}>
      {record && <RecordDetails record={record} />}
    </HeroScreen>
  );
}

function RecordDetails({ record }: { record: CbtRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runDeleteExerciseRecord = useAction(deleteExerciseRecord);
  const { name, date } = useRecordLabels(record);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const answeredQuestions = getAnsweredQuestions(record);

  function handleDelete() {
    setIsDialogVisible(false);
    if (runDeleteExerciseRecord(record.id).isSaved) {
      showToast(t('exercises.records.deleted'));
      navigation.goBack();
    }
  }

  return (
    <>
      <PageTitle title={name} subtitle={date} />
      {answeredQuestions.map((question, index) => (
        <AnswerCard key={index} {...question} />
      ))}
      {answeredQuestions.length === 0 && (
        <Notice message={t('exercises.records.noAnswers')} />
      )}
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('exercises.records.deleteTitle')}
        message={t('exercises.records.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
