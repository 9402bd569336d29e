import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AxisLabels } from '../../components/charts/AxisLabels';
import { Slider } from '../../components/controls/Slider';
import { useIsPlaying } from '../../hooks/playback/usePlayback';
import { usePolledPlaybackValue } from '../../hooks/playback/usePolledPlaybackValue';
import { useFormatters } from '../../hooks/useLocale';

const PROGRESS_STEP = 0.002;
const ACCESSIBILITY_STEP = 0.05;

interface PositionSliderProps {
  durationSec: number;
  getPositionSec(): number;
  onSeek(positionSec: number): void;
}

export function PositionSlider({
  durationSec,
  getPositionSec,
  onSeek,
}: PositionSliderProps) {
  const { t } = useTranslation();
  const { formatTimecode } = useFormatters();
  const [dragSec, setDragSec] = useState<number | null>(null);
  const isPlaying = useIsPlaying('music');
  const positionSec = usePolledPlaybackValue(isPlaying, () =>
    Math.floor(getPositionSec()),
  );

  function handleCommit(progress: number) {
    onSeek(progress * durationSec);
    setDragSec(null);
  }

  return (
    <>
      <Slider
        label={t('music.position')}
        value={positionSec / durationSec}
        step={PROGRESS_STEP}
        accessibilityStep={ACCESSIBILITY_STEP}
        formatValue={progress =>
          formatTimecode(Math.round(progress * durationSec))
        }
        onChange={progress => setDragSec(progress * durationSec)}
        onCommit={handleCommit}
      />
      <AxisLabels
        labels={[
          formatTimecode(dragSec ?? positionSec),
          formatTimecode(durationSec),
        ]}
      />
    </>
  );
}
