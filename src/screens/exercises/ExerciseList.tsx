import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/layout/Columns';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { ExerciseCard } from './ExerciseCard';

export function ExerciseList() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const recordCount = useAppData(data => data.cbt.length);
  return (
    <>
      <ExerciseCard exerciseId="relaxedBreathing" variant="banner" />
      <Columns>
        <ExerciseCard exerciseId="muscleRelaxation" />
        <ExerciseCard exerciseId="attentionShift" />
      </Columns>
      <Columns>
        <ExerciseCard exerciseId="thoughtRecord" />
        <ExerciseCard exerciseId="reframing" />
      </Columns>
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
