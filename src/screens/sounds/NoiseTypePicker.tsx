import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { PressableScale } from '../../components/controls/PressableScale';
import { AppText } from '../../components/text/AppText';
import { NOISE_TYPES } from '../../domain/schemas/sound';
import { hasAudibleLayer } from '../../domain/sound/audibleLayers';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { selectEditorNoiseType } from '../../state/selectionActions';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { useEditorSound } from './useEditorSound';

const THUMBNAIL_SIZE = 56;
const COMPACT_THUMBNAIL_SIZE = 40;
/** Below this window width, five full-size tiles do not fit in one row. */
const COMPACT_WIDTH = 372;

export function NoiseTypePicker() {
  const { t } = useTranslation();
  const runSelectEditorNoiseType = useAction(selectEditorNoiseType);
  const selectedType = useEditorSound(sound =>
    hasAudibleLayer(sound, 'noise') ? sound.noiseType : null,
  );
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  return (
    <View
      role="radiogroup"
      aria-label={t('sounds.noiseType')}
      style={[styles.group, isLargeText && styles.largeTextGroup]}
    >
      {NOISE_TYPES.map(noiseType => {
        const isSelected = noiseType === selectedType;
        return (
          <PressableScale
            key={noiseType}
            role="radio"
            aria-checked={isSelected}
            style={styles.tile}
            onPress={() => runSelectEditorNoiseType(noiseType)}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <Thumbnail
                subject={noiseType}
                size={isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
              />
            </View>
            <AppText
              variant={isCompact && !isLargeText ? 'tab' : 'caption'}
              weight="semiBold"
              align="center"
              color={isSelected ? colors.textPrimary : colors.textSecondary}
            >
              {t(`sound.noiseShortName.${noiseType}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxs,
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  largeTextGroup: { columnGap: spacing.lg },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.field,
    borderWidth: spacing.xxs,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.accent },
});
