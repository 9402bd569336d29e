import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasMatchedPitch } from '../../domain/sound/tuning';
import { useAppData } from '../../hooks/useAppData';
import { Notice } from '../feedback/Notice';

/** Links to Tune until a match is saved. */
export function DefaultPitchNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDefaultPitch = useAppData(data => !hasMatchedPitch(data.profile));
  return isDefaultPitch ? (
    <Notice
      icon="pulse"
      message={t('sounds.defaultPitch')}
      action={{
        label: t('sounds.findPitch'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Tune' }, { pop: true }),
      }}
    />
  ) : null;
}
