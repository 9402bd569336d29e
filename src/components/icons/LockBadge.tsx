import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { LockIcon } from './LockIcon';

export const BADGE_SIZE = 28;

/** A lock that stays legible in the corner of an illustrated tile. */
export function LockBadge() {
  return (
    <View style={styles.badge}>
      <LockIcon />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
