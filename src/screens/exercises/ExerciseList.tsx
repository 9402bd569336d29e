import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { EXERCISE_IDS } from '../../domain/schemas/cbt';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { ExerciseRow } from './ExerciseRow';

export function ExerciseList() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const recordCount = useAppData(data => data.cbt.length);
  return (
    <>
      {EXERCISE_IDS.map(exerciseId => (
        <ExerciseRow key={exerciseId} exerciseId={exerciseId} />
      ))}
      <SettingsGroup>
        <SettingsRow
          icon="time-outline"
          label={t('exercises.records.title')}
          value={recordCount > 0 ? formatNumber(recordCount) : undefined}
          onPress={() => navigation.navigate('ExerciseRecords')}
        />
        <SettingsRow
          icon="medkit-outline"
          label={t('doctorAdvice.title')}
          description={t('exercises.support')}
          onPress={() => navigation.navigate('DoctorAdvice')}
        />
      </SettingsGroup>
    </>
  );
}
