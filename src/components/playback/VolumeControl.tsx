import { useTranslation } from 'react-i18next';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { useVolume } from '../../hooks/playback/useVolume';
import { colors, type PaletteName, sleepColors } from '../../theme/colors';
import { VolumeSlider } from './VolumeSlider';
import { VolumeStepper } from './VolumeStepper';

interface VolumeControlProps {
  origin: PlaybackOrigin;
  palette?: PaletteName;
}

/** The slider and the step buttons of an origin that has one volume. */
export function VolumeControl({ origin, palette }: VolumeControlProps) {
  const { t } = useTranslation();
  const volumeProps = useVolume(origin);
  return (
    <VolumeStepper origin={origin} palette={palette}>
      <VolumeSlider
        {...volumeProps}
        label={t('common.volume')}
        palette={palette}
        color={palette === 'sleep' ? sleepColors.textSecondary : colors.accent}
      />
    </VolumeStepper>
  );
}
