import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Row } from '../../../components/layout/Row';
import { useIsRtl } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import type { CycleNodes } from './Diagram';
import { NodeDisc, NodeLabels } from './NodeParts';

const WIDTH = 316;
const HEIGHT = 132;
/** The top and right arrows. A half turn gives the other two. */
const ARROWS_PATH =
  'M113 17Q158 3 203 17M197 10L203 17L194 19M269 37Q305 66 269 95M272 86L269 95L278 94';

/** Four nodes in a loop that starts at the top and runs in the reading direction. */
export function CycleDiagram({ nodes }: { nodes: CycleNodes }) {
  const isRtl = useIsRtl();
  const [first, second, third, fourth] = nodes;
  return (
    <View style={styles.diagram}>
      <NodeLabels nodes={[first, second]} placement="above" />
      <View style={styles.loop}>
        <View style={[StyleSheet.absoluteFill, isRtl && styles.mirrored]}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            <G
              fill="none"
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={ARROWS_PATH} />
              <Path
                d={ARROWS_PATH}
                transform={`rotate(180 ${WIDTH / 2} ${HEIGHT / 2})`}
              />
            </G>
          </Svg>
        </View>
        <Row gap={0} style={styles.discs}>
          <NodeDisc node={first} />
          <NodeDisc node={second} />
        </Row>
        <Row gap={0} style={styles.discs}>
          <NodeDisc node={fourth} />
          <NodeDisc node={third} />
        </Row>
      </View>
      <NodeLabels nodes={[fourth, third]} placement="below" />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.sm },
  loop: { height: HEIGHT, justifyContent: 'space-between' },
  mirrored: { transform: [{ scaleX: -1 }] },
  discs: { justifyContent: 'space-around' },
});
