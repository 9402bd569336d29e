import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/layout/Row';
import { iconSizes, spacing } from '../../../theme/layout';
import type { DiagramNode } from './Diagram';
import { NodeDisc, NodeLabels } from './NodeParts';

export function StepsDiagram({ nodes }: { nodes: readonly DiagramNode[] }) {
  return (
    <View style={styles.diagram}>
      <Row gap={0}>
        {nodes.map((node, index) => (
          <View key={node.labelId} style={styles.column}>
            {index > 0 && (
              <View style={styles.arrow}>
                <Icon name="arrow-forward" />
              </View>
            )}
            <NodeDisc node={node} />
          </View>
        ))}
      </Row>
      <NodeLabels nodes={nodes} placement="below" />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.sm, marginHorizontal: -spacing.sm },
  column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  arrow: { position: 'absolute', start: -iconSizes.md / 2 },
});
