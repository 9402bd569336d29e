import { useTranslation } from 'react-i18next';
import { useHasHeadphones } from '../../hooks/playback/useHasHeadphones';
import { Notice } from '../feedback/Notice';

/** Says that binaural beats need headphones, while none are connected. */
export function HeadphoneHint() {
  const { t } = useTranslation();
  return useHasHeadphones() === false ? (
    <Notice
      variant="warning"
      icon="headset-outline"
      message={t('sound.headphoneHint')}
    />
  ) : null;
}
