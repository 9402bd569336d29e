import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../components/controls/PressableScale';
import { Icon } from '../../components/icons/Icon';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { AppText } from '../../components/text/AppText';
import { NOISE_TYPES } from '../../domain/schemas/sound';
import { findMatchingPreset } from '../../domain/sound/presets';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import {
  selectSleepNoiseType,
  selectSleepPreset,
} from '../../state/selectionActions';
import { sleepColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';

export function SleepSoundSheet(overlayProps: OverlayControlProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...overlayProps}
      palette="sleep"
      title={t('sleep.soundTitle')}
    >
      <SoundOptions />
    </BottomSheet>
  );
}

function SoundOptions() {
  const { t } = useTranslation();
  const presets = useAppData(data => data.presets);
  const selection = useAppData(data => data.settings.sleepSelection);
  const runSelectSleepNoiseType = useAction(selectSleepNoiseType);
  const runSelectSleepPreset = useAction(selectSleepPreset);
  const selectedPreset = findMatchingPreset(presets, selection);
  return (
    <View
      role="radiogroup"
      aria-label={t('sleep.soundTitle')}
      style={styles.group}
    >
      {NOISE_TYPES.map(noiseType => (
        <SoundOption
          key={noiseType}
          label={t(`sound.noiseName.${noiseType}`)}
          isSelected={
            !selectedPreset && noiseType === selection.sound.noiseType
          }
          onPress={() => runSelectSleepNoiseType(noiseType)}
        />
      ))}
      {presets.length > 0 && (
        <AppText
          variant="label"
          color={sleepColors.textSecondary}
          style={styles.sectionTitle}
        >
          {t('presets.title')}
        </AppText>
      )}
      {presets.map(preset => (
        <SoundOption
          key={preset.id}
          label={preset.name}
          isSelected={preset === selectedPreset}
          onPress={() => runSelectSleepPreset(preset)}
        />
      ))}
    </View>
  );
}

interface SoundOptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function SoundOption({ label, isSelected, onPress }: SoundOptionProps) {
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <AppText
        weight="semiBold"
        color={sleepColors.textPrimary}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={sleepColors.textSecondary}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  sectionTitle: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: sleepColors.outline,
  },
  selected: {
    borderColor: sleepColors.textSecondary,
    backgroundColor: sleepColors.surface,
  },
  label: { flex: 1 },
});
