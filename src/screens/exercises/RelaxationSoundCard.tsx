import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { PlaybackToggle } from '../../components/playback/PlaybackToggle';
import { RowText } from '../../components/rows/RowText';
import { chooseQuickReliefSound } from '../../domain/relief/quickRelief';
import { usePlaybackState } from '../../hooks/playback/usePlayback';
import {
  useReasonText,
  useSourceName,
} from '../../hooks/playback/usePlaybackText';
import { useAppData } from '../../hooks/useAppData';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { getArtworkSubject } from '../../playback/playbackSelectors';
import { PracticeSoundCard } from './PracticeSoundCard';

/** Shows the sound that the user arrived with, or else offers the sound of Quick Relief. */
export function RelaxationSoundCard() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = useSourceName();
  const reasonText = useReasonText();
  const subject = usePlaybackState(getArtworkSubject);
  const [hasInitialSound] = useState(subject !== null);
  const reliefSound = chooseQuickReliefSound(useAppData(data => data));

  if (hasInitialSound && subject !== null) {
    return (
      <Card isActive>
        <Row>
          {!isLargeText && <Thumbnail subject={subject} />}
          <RowText
            title={name}
            subtitle={reasonText ?? t('exercises.relaxation.soundContinues')}
          />
          <PlaybackToggle />
        </Row>
      </Card>
    );
  }
  return (
    reliefSound && (
      <PracticeSoundCard
        selection={{ ...reliefSound.choice, timerMin: null }}
      />
    )
  );
}
