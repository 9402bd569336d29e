import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { PlayButton } from '../../components/playback/PlayButton';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { RowText } from '../../components/rows/RowText';
import type { LessonId } from '../../domain/programs/curriculum';
import type { SoundSelection } from '../../domain/schemas/sound';
import { useTimerText } from '../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useSoundName } from '../../hooks/playback/useSoundName';
import { useVolume } from '../../hooks/playback/useVolume';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { getChoiceArtworkSubject } from '../../playback/playbackSelectors';
import { usePracticePlayback } from './usePracticePlayback';

interface PracticeSoundCardProps {
  selection: SoundSelection;
  lessonId?: LessonId;
}

/** Plays the sound of a lesson or an exercise. All of them share one volume. */
export function PracticeSoundCard({
  selection,
  lessonId,
}: PracticeSoundCardProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getAmbienceLabel, getTimerLabel } = useSoundLabels();
  const countdownText = useTimerText('player.timeLeft');
  const isLargeText = useIsLargeText();
  const volumeProps = useVolume('program');
  const name = useSoundName(selection);
  const { isActive, isPlaying, togglePlayback } = usePracticePlayback(
    selection,
    lessonId,
  );
  const { sound, timerMin } = selection;
  const durationText = getTimerLabel(timerMin) ?? t('player.untilStopped');

  return (
    <Card isActive={isActive}>
      <Row>
        {!isLargeText && (
          <Thumbnail subject={getChoiceArtworkSubject(selection)} />
        )}
        <RowText
          title={name}
          subtitle={joinDetails([
            getAmbienceLabel(sound),
            isActive ? countdownText : durationText,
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
      {isActive && <PlaybackNotice origin="program" />}
      <VolumeSlider {...volumeProps} label={t('common.volume')} />
    </Card>
  );
}
