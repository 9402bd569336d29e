import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import type { IconName } from '../../components/icons/Icon';
import { IconDisc } from '../../components/icons/IconDisc';
import { PressableCard } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../hooks/usePalette';
import type { ArtworkSubject } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { iconSizes, sizes, spacing } from '../../theme/layout';

const PICTURE_SIZE = sizes.touchTarget;

interface ToolTileProps {
  subject: ArtworkSubject;
  /** Replaces the artwork in the sleep palette. */
  icon: IconName;
  /** Shows `icon` in the default palette too. */
  isIconOverArtwork?: boolean;
  title: string;
  subtitle: string;
  note?: string;
  isActive?: boolean;
  onPress(): void;
}

export function ToolTile({
  subject,
  icon,
  isIconOverArtwork,
  title,
  subtitle,
  note,
  ...cardProps
}: ToolTileProps) {
  const isSleepPalette = usePalette() === 'sleep';
  return (
    <PressableCard {...cardProps} role="button" style={styles.tile}>
      <View style={styles.picture}>
        <Thumbnail isRound subject={subject} size={PICTURE_SIZE} />
        {(isSleepPalette || isIconOverArtwork) && (
          <View style={styles.icon}>
            <IconDisc
              name={icon}
              size={isSleepPalette ? PICTURE_SIZE : iconSizes.lg}
              color={colors.textPrimary}
              backgroundColor={colors.scrim}
            />
          </View>
        )}
      </View>
      <AppText weight="semiBold" align="center">
        {title}
      </AppText>
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {subtitle}
      </AppText>
      {note ? (
        <AppText variant="caption" align="center" color={colors.textSecondary}>
          {note}
        </AppText>
      ) : null}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: spacing.md },
  icon: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: {
    alignSelf: 'center',
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    marginBottom: spacing.xs,
  },
});
