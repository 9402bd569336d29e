import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/layout';
import { BottomFade } from '../artwork/BottomFade';
import { Icon } from '../icons/Icon';

interface ScrollFadeProps {
  /** The color behind the content. */
  color: string;
  /** Adds an arrow in this color, to show that more content follows. */
  arrowColor?: string;
}

/** Fades out scrolling content at the bottom edge of its parent. */
export function ScrollFade({ color, arrowColor }: ScrollFadeProps) {
  return (
    <View style={styles.fade}>
      <BottomFade color={color} startOffset={0} />
      {arrowColor && (
        <View style={[styles.arrow, { backgroundColor: color }]}>
          <Icon name="chevron-down" color={arrowColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    start: 0,
    end: 0,
    // Overlaps the edge, which would otherwise show as a line after rounding.
    bottom: -StyleSheet.hairlineWidth,
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: sizes.scrollFade,
    pointerEvents: 'none',
  },
  arrow: { paddingHorizontal: spacing.md, borderRadius: radii.pill },
});
