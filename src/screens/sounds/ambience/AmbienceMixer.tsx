import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LayerSlider } from '../../../components/playback/LayerSlider';
import { AppText } from '../../../components/text/AppText';
import {
  type AmbienceId,
  MAX_AMBIENCE_COUNT,
} from '../../../domain/schemas/sound';
import { useIsPremium } from '../../../hooks/useSubscription';
import { useTextStyle } from '../../../hooks/useTextStyle';
import { colors } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/layout';

/** The height of a row without its label: the slider's track and the gap below. */
const TRACK_HEIGHT = 38;

/** A volume slider per ambience. It reserves the height of a full mix, so the tiles above stay under the finger. */
export function AmbienceMixer({
  selectedIds,
}: {
  selectedIds: readonly AmbienceId[];
}) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { lineHeight } = useTextStyle({ variant: 'label' });
  const minHeight = MAX_AMBIENCE_COUNT * (lineHeight + TRACK_HEIGHT);
  const hintKey =
    selectedIds.length === 0 ? 'sounds.mixer.empty' : 'sounds.mixer.addMore';
  return (
    <View style={[styles.mixer, { minHeight }]}>
      {selectedIds.map(id => (
        <LayerSlider key={id} layerId={id} />
      ))}
      {selectedIds.length < MAX_AMBIENCE_COUNT && (
        <View style={styles.hint}>
          <AppText
            variant="caption"
            align="center"
            color={colors.textSecondary}
          >
            {t(isPremium ? hintKey : 'sounds.mixer.locked')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mixer: { gap: spacing.sm, marginTop: spacing.xs },
  hint: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
});
