import { useTranslation } from 'react-i18next';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { useVolume } from '../../hooks/playback/useVolume';
import { VolumeSlider } from './VolumeSlider';
import { VolumeStepper } from './VolumeStepper';

/** The slider and the step buttons of an origin that has one volume. */
export function VolumeControl({ origin }: { origin: PlaybackOrigin }) {
  const { t } = useTranslation();
  const volumeProps = useVolume(origin);
  return (
    <VolumeStepper origin={origin}>
      <VolumeSlider {...volumeProps} label={t('common.volume')} />
    </VolumeStepper>
  );
}
