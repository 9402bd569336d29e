import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FrequencyAxisLabels } from '../../components/charts/FrequencyAxisLabels';
import { ToneWave } from '../../components/charts/ToneWave';
import { PressableScale } from '../../components/controls/PressableScale';
import { Slider } from '../../components/controls/Slider';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import {
  clampFrequency,
  convertFrequencyToPosition,
  convertPositionToFrequency,
  FREQUENCY_RANGE_OCT,
  FREQUENCY_STEP_HZ,
  roundFrequency,
} from '../../domain/hearing/frequency';
import { useFormatters } from '../../hooks/useLocale';
import { PitchEntryDialog } from './PitchEntryDialog';
import { PitchStepper } from './PitchStepper';
import { PitchValue } from './PitchValue';

/** Leaves room for the Loudness slider above the mini player. */
const WAVE_HEIGHT = 52;
const POSITION_STEP = 0.002;
const SEMITONE_POSITION_STEP = 1 / (12 * FREQUENCY_RANGE_OCT);

function getSliderFrequencyHz(position: number): number {
  return roundFrequency(convertPositionToFrequency(position));
}

interface PitchCardProps {
  frequencyHz: number;
  /** Called on every movement of the slider. */
  onChange(frequencyHz: number): void;
  onCommit(frequencyHz: number): void;
}

export function PitchCard({ frequencyHz, onChange, onCommit }: PitchCardProps) {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();
  const [dragHz, setDragHz] = useState<number | null>(null);
  const [isEntryVisible, setIsEntryVisible] = useState(false);
  const shownHz = dragHz ?? frequencyHz;
  const step = formatFrequency(FREQUENCY_STEP_HZ);

  function handleSliderChange(position: number) {
    setDragHz(getSliderFrequencyHz(position));
    onChange(getSliderFrequencyHz(position));
  }

  function handleSliderCommit(position: number) {
    setDragHz(null);
    onCommit(getSliderFrequencyHz(position));
  }

  return (
    <Card style={styles.card}>
      <ToneWave frequencyHz={shownHz} height={WAVE_HEIGHT} />
      <Row isAlwaysLtr gap={0}>
        <PitchStepper
          icon="remove"
          label={t('tune.lowerPitch', { step })}
          onStep={() =>
            onCommit(clampFrequency(frequencyHz - FREQUENCY_STEP_HZ))
          }
        />
        <PressableScale
          role="button"
          aria-label={joinDetails([
            formatFrequency(shownHz),
            t('tune.entry.title'),
          ])}
          style={styles.value}
          onPress={() => setIsEntryVisible(true)}
        >
          <PitchValue frequencyHz={shownHz} />
        </PressableScale>
        <PitchStepper
          icon="add"
          label={t('tune.raisePitch', { step })}
          onStep={() =>
            onCommit(clampFrequency(frequencyHz + FREQUENCY_STEP_HZ))
          }
        />
      </Row>
      <Slider
        label={t('tune.pitch')}
        value={convertFrequencyToPosition(frequencyHz)}
        step={POSITION_STEP}
        accessibilityStep={SEMITONE_POSITION_STEP}
        formatValue={position =>
          formatFrequency(getSliderFrequencyHz(position))
        }
        onChange={handleSliderChange}
        onCommit={handleSliderCommit}
      />
      <FrequencyAxisLabels />
      <PitchEntryDialog
        isVisible={isEntryVisible}
        frequencyHz={frequencyHz}
        onSubmit={onCommit}
        onDismiss={() => setIsEntryVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  value: { flex: 1 },
});
