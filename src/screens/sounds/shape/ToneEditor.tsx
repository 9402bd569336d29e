import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ResponseCurve } from '../../../components/charts/ResponseCurve';
import { FULL_RANGE_AXIS } from '../../../components/charts/responseCurvePath';
import { Card } from '../../../components/layout/Card';
import { MAX_TONE_GAIN_DB, type Sound } from '../../../domain/schemas/sound';
import { useFormatters } from '../../../hooks/useLocale';
import { spacing } from '../../../theme/layout';
import { CenteredSlider } from './CenteredSlider';

const TONE_FIELDS = ['bassDb', 'trebleDb'] as const;
type ToneChanges = Partial<Pick<Sound, (typeof TONE_FIELDS)[number]>>;

const CURVE_HEIGHT = 96;

interface ToneEditorProps extends PropsWithChildren {
  sound: Sound;
  /** Called only on release, because each new gain rebuilds the audio filter. */
  onCommit(changes: ToneChanges): void;
}

/** A response curve that follows the bass and treble sliders. `children` lie between the curve and the sliders. */
export function ToneEditor({ sound, onCommit, children }: ToneEditorProps) {
  const { t } = useTranslation();
  const { formatNumber, isolateText } = useFormatters();
  const [dragChanges, setDragChanges] = useState<ToneChanges>({});

  // Hermes on iOS has no `signDisplay` option.
  function formatGain(gainDb: number): string {
    const magnitude = formatNumber(Math.abs(gainDb));
    const sign = gainDb > 0 ? '+' : '−';
    return gainDb === 0 ? magnitude : isolateText(sign + magnitude);
  }

  function commitChanges(changes: ToneChanges) {
    setDragChanges({});
    onCommit(changes);
  }

  return (
    <>
      <Card style={styles.card}>
        <ResponseCurve
          {...sound}
          {...dragChanges}
          axis={FULL_RANGE_AXIS}
          height={CURVE_HEIGHT}
        />
      </Card>
      {children}
      {TONE_FIELDS.map(field => (
        <CenteredSlider
          key={field}
          label={t(`shape.${field}.label`)}
          value={sound[field]}
          maxValue={MAX_TONE_GAIN_DB}
          stepsPerSide={MAX_TONE_GAIN_DB}
          axisLabels={[t(`shape.${field}.min`), t(`shape.${field}.max`)]}
          formatValue={formatGain}
          onChange={gainDb => setDragChanges({ [field]: gainDb })}
          onCommit={gainDb => commitChanges({ [field]: gainDb })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
