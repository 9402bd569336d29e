import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SceneCard } from '../../../components/artwork/SceneCard';
import { IconDisc } from '../../../components/icons/IconDisc';
import { BADGE_SIZE, LockBadge } from '../../../components/icons/LockBadge';
import { AMBIENCE_IDS, type AmbienceId } from '../../../domain/schemas/sound';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';

const TILE_HEIGHT = 120;
/** Fits the longest word of any ambience's name at the default text size. */
const NAME_WIDTH = 70;

interface AmbienceGridProps {
  selectedIds: readonly AmbienceId[];
  /** Marks the ambiences that are off as premium. */
  isLocked: boolean;
  onToggle(id: AmbienceId): void;
}

export function AmbienceGrid({
  selectedIds,
  isLocked,
  onToggle,
}: AmbienceGridProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const minWidth = NAME_WIDTH * fontScale + 2 * spacing.md;
  return (
    <View style={styles.grid}>
      {AMBIENCE_IDS.map(id => {
        const isSelected = selectedIds.includes(id);
        return (
          <SceneCard
            key={id}
            variant="tile"
            role="checkbox"
            aria-checked={isSelected}
            subject={id}
            title={t(`sound.ambienceName.${id}`)}
            isActive={isSelected}
            badge={isSelected ? <CheckBadge /> : isLocked && <LockBadge />}
            style={[styles.tile, { minWidth }]}
            onPress={() => onToggle(id)}
          />
        );
      })}
    </View>
  );
}

function CheckBadge() {
  return (
    <IconDisc
      name="checkmark"
      size={BADGE_SIZE}
      color={colors.onInverseSurface}
      backgroundColor={colors.inverseSurface}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '30%', minHeight: TILE_HEIGHT },
});
