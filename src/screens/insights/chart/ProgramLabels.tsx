import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { ProgramSpan } from '../../../domain/insights/programSpans';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { clamp } from '../../../utils/math';
import { getSpanBounds, PLOT_PADDING, type PlotGeometry } from './plotGeometry';

const LABEL_WIDTH = 92;
/** A name on a narrower span would seem to cover much more time than it does. */
const MIN_SPAN_WIDTH = 12;

interface ProgramLabelsProps {
  programSpans: readonly ProgramSpan[];
  geometry: PlotGeometry;
}

/** A label that was moved inside the plot keeps its text on the side of its span. */
function getJustification(x: number, centeredX: number) {
  if (x === centeredX) {
    return 'center';
  }
  return x < centeredX ? 'flex-end' : 'flex-start';
}

/** Names the spans at the top of the plot, except where a name would cover another. */
export function ProgramLabels({ programSpans, geometry }: ProgramLabelsProps) {
  const { t } = useTranslation();
  const labels: { x: number; centeredX: number; text: string }[] = [];
  for (const span of programSpans) {
    const bounds = getSpanBounds(span, geometry);
    const centeredX = bounds.x + (bounds.width - LABEL_WIDTH) / 2;
    const x = clamp(centeredX, 0, Math.max(geometry.width - LABEL_WIDTH, 0));
    if (
      bounds.width >= MIN_SPAN_WIDTH &&
      labels.every(label => Math.abs(label.x - x) >= LABEL_WIDTH)
    ) {
      labels.push({ x, centeredX, text: t(`programs.name.${span.programId}`) });
    }
  }
  // A spacer positions each label, because phones swap `left` and `right` in a right-to-left layout.
  return labels.map(({ x, centeredX, text }) => (
    <Row key={x} aria-hidden isAlwaysLtr gap={0} style={styles.row}>
      <View style={{ width: x }} />
      <Row
        isAlwaysLtr
        style={[
          styles.label,
          { justifyContent: getJustification(x, centeredX) },
        ]}
      >
        <AppText
          variant="tab"
          align="center"
          color={colors.accent}
          style={styles.text}
        >
          {text}
        </AppText>
      </Row>
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: PLOT_PADDING + spacing.xs,
    width: '100%',
  },
  label: { width: LABEL_WIDTH },
  text: { flexShrink: 1 },
});
