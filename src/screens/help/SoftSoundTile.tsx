import { useTranslation } from 'react-i18next';
import type { SoundChoice } from '../../domain/schemas/sound';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import { usePlayback } from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useSoundName } from '../../hooks/playback/useSoundName';
import { useVolume } from '../../hooks/playback/useVolume';
import { useVolumeFormatter } from '../../hooks/playback/useVolumeFormatter';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useLocale';
import { getChoiceArtworkSubject } from '../../playback/playbackSelectors';
import { playSound } from '../../playback/soundActions';
import { useSoundStatus } from '../flareUpPlan';
import { ToolTile } from './ToolTile';

interface SoftSoundTileProps {
  origin: PlaybackOrigin;
  choice: SoundChoice;
}

export function SoftSoundTile({ origin, choice }: SoftSoundTileProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const formatVolume = useVolumeFormatter();
  const playback = usePlayback();
  const runPlaySound = useAction(playSound);
  const sleepControls = useSelectionControls('sleep');
  const name = useSoundName(choice);
  const { value: volume } = useVolume(origin);
  const { isPlaying, hasOtherOrigin } = useSoundStatus(
    origin,
    getSoundKey(choice),
  );

  function playSoftSound() {
    if (origin === 'sleep') {
      sleepControls.startPlayback();
    } else {
      runPlaySound(origin, { ...choice, timerMin: null });
    }
  }

  return (
    <ToolTile
      subject={getChoiceArtworkSubject(choice)}
      icon={isPlaying ? 'stop' : 'play'}
      isIconOverArtwork
      title={t('help.sound.title')}
      subtitle={joinDetails([name, formatVolume(volume)])}
      note={hasOtherOrigin ? t('help.sound.replaces') : undefined}
      isActive={isPlaying}
      onPress={isPlaying ? playback.stop : playSoftSound}
    />
  );
}
