import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const PICTURE_HEIGHT = 100;

interface ShowcaseTileProps extends PropsWithChildren {
  title: string;
}

/** A decorative picture, given as `children`, above its title. */
export function ShowcaseTile({ title, children }: ShowcaseTileProps) {
  return (
    <View style={styles.tile}>
      <View aria-hidden style={styles.picture}>
        {children}
      </View>
      <AppText variant="label" weight="bold" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceElevated,
  },
  picture: { height: PICTURE_HEIGHT, gap: spacing.xxs },
  title: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
