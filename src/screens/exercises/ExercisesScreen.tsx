import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ExerciseList } from './ExerciseList';

export function ExercisesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('exercises.title')} />}>
      <ExerciseList />
    </Screen>
  );
}
