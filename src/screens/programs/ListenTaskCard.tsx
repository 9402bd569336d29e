import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { PlayButton } from '../../components/playback/PlayButton';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { RowText } from '../../components/rows/RowText';
import type { ListenTask } from '../../domain/programs/curriculum';
import { createTaskSound } from '../../domain/programs/listenTask';
import type { Sound } from '../../domain/schemas/sound';
import { useTimerText } from '../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useVolume } from '../../hooks/playback/useVolume';
import { useAppData } from '../../hooks/useAppData';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { getSoundArtworkSubject } from '../../playback/playbackSelectors';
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
  const volumeProps = useVolume('program');
  const { isActive, isPlaying, isPausedByUser, togglePlayback } =
    useTaskPlayback(sound, timerMin);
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
      <VolumeSlider {...volumeProps} label={t('common.volume')} />
    </Card>
  );
}
