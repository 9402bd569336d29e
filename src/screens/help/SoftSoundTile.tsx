import { useTranslation } from 'react-i18next';
import type { SoundChoice } from '../../domain/schemas/sound';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import {
  usePlayback,
  usePlaybackState,
  usePlayingValue,
} from '../../hooks/playback/usePlayback';
import { useVolume } from '../../hooks/playback/useVolume';
import { useVolumeFormatter } from '../../hooks/playback/useVolumeFormatter';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useLocale';
import { playSound } from '../../playback/soundActions';
import { ToolTile } from './ToolTile';

export function SoftSoundTile({ choice }: { choice: SoundChoice }) {
  const { noiseType } = choice.sound;
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const formatVolume = useVolumeFormatter();
  const playback = usePlayback();
  const runPlaySound = useAction(playSound);
  const { value: volume } = useVolume('help');
  const playingSoundKey = usePlayingValue('help', source =>
    source.kind === 'noise' ? getSoundKey(source) : null,
  );
  const hasOtherSound = usePlaybackState(
    ({ request }) => request !== null && request.origin !== 'help',
  );
  const isPlaying = playingSoundKey === noiseType;

  function playSoftSound() {
    runPlaySound('help', { ...choice, timerMin: null });
  }

  return (
    <ToolTile
      subject={noiseType}
      icon={isPlaying ? 'stop' : 'play'}
      isIconOverArtwork
      title={t('help.sound.title')}
      subtitle={joinDetails([
        t(`sound.noiseName.${noiseType}`),
        formatVolume(volume),
      ])}
      note={hasOtherSound ? t('help.sound.replaces') : undefined}
      isActive={isPlaying}
      onPress={isPlaying ? playback.stop : playSoftSound}
    />
  );
}
