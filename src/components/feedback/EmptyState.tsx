import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import type { ArtworkSubject } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Thumbnail } from '../artwork/Thumbnail';
import { AppText } from '../text/AppText';

const ARTWORK_SIZE = 160;
const SMALL_ARTWORK_SIZE = 104;

interface EmptyStateProps extends PropsWithChildren {
  subject: ArtworkSubject;
  title: string;
  message: string;
}

/** Centered artwork, title and message for an empty, finished or failed screen. */
export function EmptyState({
  subject,
  title,
  message,
  children,
}: EmptyStateProps) {
  const artworkSize = useIsShortScreen() ? SMALL_ARTWORK_SIZE : ARTWORK_SIZE;
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <Thumbnail isRound subject={subject} size={artworkSize} />
      </View>
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText align="center" color={colors.textSecondary}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  artwork: { alignItems: 'center', marginBottom: spacing.md },
});
