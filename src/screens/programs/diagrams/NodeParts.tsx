import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/layout';
import type { DiagramNode } from './Diagram';

export function NodeDisc({ node }: { node: DiagramNode }) {
  return (
    <IconDisc
      name={node.icon}
      size={sizes.touchTarget}
      color={node.isHighlighted ? colors.textPrimary : colors.accent}
      backgroundColor={node.isHighlighted ? colors.primary : colors.control}
    />
  );
}

interface NodeLabelsProps {
  nodes: readonly DiagramNode[];
  /** The side of the discs on which the labels are. */
  placement: 'above' | 'below';
}

/** Labels in equal columns. They have a row of their own, so any length fits. */
export function NodeLabels({ nodes, placement }: NodeLabelsProps) {
  const { t } = useTranslation();
  return (
    <Row
      gap={spacing.xs}
      style={placement === 'above' ? styles.above : styles.below}
    >
      {nodes.map(({ labelId }) => (
        <AppText
          key={labelId}
          variant="label"
          align="center"
          style={styles.label}
        >
          {t(`diagrams.label.${labelId}`)}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  above: { alignItems: 'flex-end' },
  below: { alignItems: 'flex-start' },
  label: { flex: 1 },
});
