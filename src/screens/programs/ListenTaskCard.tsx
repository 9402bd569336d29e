import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PlayButton } from '../../components/PlayButton';
import { Row } from '../../components/Row';
import { RowText } from '../../components/RowText';
import { VolumeSlider } from '../../components/VolumeSlider';
import type { ListenTask } from '../../domain/curriculum';
import { createTaskSound } from '../../domain/listenTask';
import type { Sound } from '../../domain/schemas/sound';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { updateSettings } from '../../state/settingsActions';
import { PlaybackNotice } from '../player/PlaybackNotice';
import { useTimerText } from '../player/playbackText';
import { getSoundArtworkSubject } from '../player/playerSelectors';
import { useSoundLabels } from '../player/useSoundLabels';
import { useTaskPlayback } from './useTaskPlayback';

export function ListenTaskCard({ task }: { task: ListenTask }) {
  const { t } = useTranslation();
  const profile = useAppData(data => data.profile);
  const relief = useAppData(data => data.relief);
  const sound = createTaskSound(task, profile, relief);
  return sound ? (
    <TaskPlayer sound={sound} timerMin={task.durationMin} />
  ) : (
    <Notice message={t('programs.task.allExcluded')} />
  );
}

interface TaskPlayerProps {
  sound: Sound;
  timerMin: number;
}

function TaskPlayer({ sound, timerMin }: TaskPlayerProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getAmbienceLabel, getTimerLabel } = useSoundLabels();
  const countdownText = useTimerText('player.timeLeft');
  const isLargeText = useIsLargeText();
  const saveSettings = useAction(updateSettings);
  const {
    isActive,
    isPlaying,
    isPausedByUser,
    volume,
    togglePlayback,
    previewVolume,
  } = useTaskPlayback(sound, timerMin);
  const name = t(`sound.noiseName.${sound.noiseType}`);

  return (
    <Card isActive={isActive}>
      <Row>
        {!isLargeText && <Thumbnail subject={getSoundArtworkSubject(sound)} />}
        <RowText
          title={name}
          subtitle={joinDetails([
            getAmbienceLabel(sound),
            isActive ? countdownText : getTimerLabel(timerMin),
          ])}
        />
        <PlayButton
          label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
            name,
          })}
          isPlaying={isPlaying}
          onPress={togglePlayback}
        />
      </Row>
      {isActive && !isPausedByUser && <PlaybackNotice origin="program" />}
      <VolumeSlider
        label={t('common.volume')}
        value={volume}
        onChange={previewVolume}
        onCommit={programVolume => saveSettings({ programVolume })}
      />
    </Card>
  );
}
