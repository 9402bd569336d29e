import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { NoiseSpectrum } from '../../audio/filters/noiseFilter';
import { getPitchSource } from '../../domain/hearing/pitchSource';
import { isTunedNoiseType } from '../../domain/sound/tuning';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { FrequencyAxisLabels } from './FrequencyAxisLabels';
import {
  CURVE_HEIGHT,
  CURVE_WIDTH,
  type FrequencyAxis,
  PITCH_AXIS,
} from './responseCurvePath';
import { ResponseCurveTrace } from './ResponseCurveTrace';

const TRACE_COLORS = {
  both: { color: colors.success, markerColor: colors.warning },
  left: { color: colors.accent, markerColor: colors.accent },
  right: { color: colors.success, markerColor: colors.success },
};

/** Keeps the label on one line, so that the plot has one height for every sound. */
const MAX_LABEL_SCALE = 1.4;

const MemoizedAxisLabels = memo(FrequencyAxisLabels);

interface ResponseCurveProps extends NoiseSpectrum {
  leftCenterHz?: number | null;
  rightCenterHz?: number | null;
  /** Dims the plot of a noise that is at volume 0 in its mix. */
  isMuted?: boolean;
  axis?: FrequencyAxis;
  height?: number;
}

/** Plots the filter that is applied to a sound, once per ear when their pitches differ. */
export function ResponseCurve({
  noiseType,
  notchWidthOct,
  centerHz,
  leftCenterHz,
  rightCenterHz,
  notchBase = 'white',
  bassDb = 0,
  trebleDb = 0,
  isMuted = false,
  axis = PITCH_AXIS,
  height = CURVE_HEIGHT,
}: ResponseCurveProps) {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const leftHz = leftCenterHz ?? centerHz;
  const rightHz = rightCenterHz ?? centerHz;
  const pitchSource = useAppData(data => getPitchSource(leftHz, data.profile));
  const isTuned = isTunedNoiseType(noiseType);
  const isShaped =
    bassDb !== 0 ||
    trebleDb !== 0 ||
    (noiseType === 'notched' && notchBase !== 'white');
  const isPerEar = isTuned && leftHz !== rightHz;
  const traces = isPerEar
    ? ([
        { name: 'left', centerHz: leftHz, ...TRACE_COLORS.left },
        { name: 'right', centerHz: rightHz, ...TRACE_COLORS.right },
      ] as const)
    : [{ name: pitchSource, centerHz: leftHz, ...TRACE_COLORS.both }];
  const hasPitchLabels = isTuned && !isMuted;
  const labels = hasPitchLabels
    ? traces.map(trace => ({
        text: t(`sound.pitch.${trace.name}`, {
          frequency: formatFrequency(trace.centerHz),
        }),
        color: trace.markerColor,
      }))
    : [
        {
          text: t(isMuted ? 'sound.noiseOff' : `sound.noiseName.${noiseType}`),
          color: colors.textSecondary,
        },
      ];
  // Dividing the free space in this ratio keeps the label over its marker and inside the plot.
  const labelPosition =
    hasPitchLabels && !isPerEar ? axis.getPosition(leftHz) : 0.5;

  return (
    <View style={styles.container}>
      <Row isAlwaysLtr gap={0}>
        <View style={{ flexGrow: labelPosition }} />
        <Row isAlwaysLtr style={styles.label}>
          {labels.map(({ text, color }) => (
            <AppText
              key={text}
              variant="caption"
              weight="semiBold"
              maxScale={MAX_LABEL_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
              color={color}
              style={styles.label}
            >
              {text}
            </AppText>
          ))}
        </Row>
        <View style={{ flexGrow: 1 - labelPosition }} />
      </Row>
      <View
        accessible
        role="img"
        style={isMuted && styles.muted}
        aria-label={t(`sound.curve.${isShaped ? 'shaped' : noiseType}`)}
      >
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${CURVE_WIDTH} ${height}`}
          preserveAspectRatio="none"
        >
          {traces.map(({ name, ...traceProps }) => (
            <ResponseCurveTrace
              key={name}
              axis={axis}
              height={height}
              noiseType={noiseType}
              notchWidthOct={notchWidthOct}
              notchBase={notchBase}
              bassDb={bassDb}
              trebleDb={trebleDb}
              {...traceProps}
            />
          ))}
        </Svg>
      </View>
      <MemoizedAxisLabels frequenciesHz={axis.labelFrequenciesHz} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, paddingBottom: spacing.sm },
  label: { flexShrink: 1 },
  muted: { opacity: 0.3 },
});
