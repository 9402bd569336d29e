import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icons/Icon';
import { Columns } from '../../../components/layout/Columns';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { colors } from '../../../theme/colors';
import { iconSizes, radii, spacing } from '../../../theme/layout';
import type { ContrastNodes, DiagramNode } from './Diagram';

/** The middle bar is the tinnitus, which has the same height in both panels. */
const BAR_HEIGHTS = {
  quiet: [5, 7, 5, 8, 6, 7, 72, 8, 5, 7, 6, 8, 5],
  withSound: [30, 42, 36, 52, 46, 56, 72, 54, 48, 55, 40, 44, 32],
};
const TINNITUS_BAR_INDEX = 6;
const BAR_WIDTH = 5;

export function ContrastDiagram({ nodes }: { nodes: ContrastNodes }) {
  const { t } = useTranslation();
  return (
    <View style={styles.diagram}>
      <Columns>
        <Panel node={nodes[0]} barHeights={BAR_HEIGHTS.quiet} />
        <Panel node={nodes[1]} barHeights={BAR_HEIGHTS.withSound} />
      </Columns>
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {t('diagrams.description.contrast')}
      </AppText>
    </View>
  );
}

interface PanelProps {
  node: DiagramNode;
  barHeights: readonly number[];
}

function Panel({ node, barHeights }: PanelProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.diagram}>
      <View style={styles.chart}>
        <AppText variant="caption" align="center" color={colors.warning}>
          {t('diagrams.label.tinnitus')}
        </AppText>
        <Row gap={0} justify="space-between" style={styles.bars}>
          {barHeights.map((height, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                index === TINNITUS_BAR_INDEX && styles.tinnitusBar,
                { height },
              ]}
            />
          ))}
          <View style={styles.icon}>
            <Icon name={node.icon} size={iconSizes.sm} />
          </View>
        </Row>
      </View>
      <AppText variant="label" align="center">
        {t(`diagrams.label.${node.labelId}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.sm },
  chart: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  bars: { alignItems: 'flex-end' },
  bar: {
    width: BAR_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  tinnitusBar: { backgroundColor: colors.warning },
  icon: { position: 'absolute', top: 0, start: 0 },
});
