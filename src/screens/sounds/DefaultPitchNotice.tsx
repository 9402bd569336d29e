import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { isTunedNoiseType } from '../../domain/tuning';
import { useAppData } from '../../hooks/useAppData';

/** Links to Tune while a tuned sound is shown without a saved match. */
export function DefaultPitchNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVisible = useAppData(
    ({ profile, settings }) =>
      profile.matchedFreqHz === null &&
      isTunedNoiseType(settings.editorSelection.sound.noiseType),
  );
  return isVisible ? (
    <Notice
      icon="pulse"
      message={t('sounds.defaultPitch')}
      action={{
        label: t('sounds.findPitch'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Tune' }),
      }}
    />
  ) : null;
}
