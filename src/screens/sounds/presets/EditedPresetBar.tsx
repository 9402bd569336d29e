import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Row } from '../../../components/layout/Row';
import { TouchDelay } from '../../../components/layout/TouchDelay';
import { AppText } from '../../../components/text/AppText';
import type { Preset } from '../../../domain/schemas/preset';
import { useAction } from '../../../hooks/useAction';
import { useIsNarrow } from '../../../hooks/useBreakpoints';
import { updateSelection } from '../../../state/selectionActions';
import { colors } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/layout';
import { usePresetChanges } from './usePresetChanges';

/** Offers to revert or save the unsaved changes of `preset`. Closing it keeps the sound, detached from the preset. */
export function EditedPresetBar({ preset }: { preset: Preset }) {
  const { t } = useTranslation();
  const { revertChanges, saveChanges } = usePresetChanges(preset);
  const runUpdateSelection = useAction(updateSelection);
  const isNarrow = useIsNarrow();
  const actions = [
    { icon: 'arrow-undo', label: t('presets.revert'), onPress: revertChanges },
    {
      icon: 'checkmark',
      label: t('presets.saveChanges'),
      onPress: saveChanges,
    },
  ] as const;

  return (
    <Row gap={spacing.sm} style={styles.bar}>
      <View style={styles.text}>
        <AppText
          variant="caption"
          numberOfLines={1}
          adjustsFontSizeToFit
          color={colors.warning}
        >
          {t('presets.edited')}
        </AppText>
        {!isNarrow && (
          <AppText variant="label" numberOfLines={1}>
            {preset.name}
          </AppText>
        )}
      </View>
      {actions.map(({ icon, ...buttonProps }) =>
        isNarrow ? (
          <IconButton key={icon} icon={icon} {...buttonProps} />
        ) : (
          <Button key={icon} variant="text" {...buttonProps} />
        ),
      )}
      <View style={styles.close}>
        <IconButton
          icon="close"
          label={t('presets.detach')}
          color={colors.textSecondary}
          backgroundColor={colors.transparent}
          onPress={() => runUpdateSelection('sounds', { presetId: null })}
        />
      </View>
      <TouchDelay />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    paddingStart: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceElevated,
  },
  text: { flex: 1 },
  // The button's transparent touch target already separates it from its neighbor.
  close: { marginStart: -spacing.sm },
});
