import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../components/controls/PressableScale';
import { Icon } from '../../components/icons/Icon';
import { SoundPickerSheet } from '../../components/playback/soundPicker/SoundPickerSheet';
import { AppText } from '../../components/text/AppText';
import { isSoundExcluded } from '../../domain/relief/exclusions';
import { chooseSleepSound } from '../../domain/relief/sleepSound';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { selectSleepSound } from '../../state/sleepActions';
import { sleepColors } from '../../theme/colors';
import { iconSizes, radii, sizes, spacing } from '../../theme/layout';
import { useSleepSoundName } from './useSleepSoundName';

export function SleepSoundButton() {
  const { t } = useTranslation();
  const name = useSleepSoundName();
  const selectedKey = useAppData(data => {
    const choice = chooseSleepSound(data);
    return choice && getSoundKey(choice);
  });
  const { getSoundName } = useSoundLabels();
  const excludedPresetName = useAppData(
    ({ presets, relief, settings: { sleepSelection } }) =>
      sleepSelection.presetId !== null &&
      isSoundExcluded(relief, sleepSelection)
        ? getSoundName(sleepSelection, presets)
        : null,
  );
  const runSelectSleepSound = useAction(selectSleepSound);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PressableScale
        role="button"
        aria-label={t('sleep.changeSound', { name })}
        style={styles.button}
        onPress={() => setIsSheetVisible(true)}
      >
        <AppText align="center" style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-expand" size={iconSizes.sm} />
      </PressableScale>
      {excludedPresetName !== null && (
        <AppText variant="caption" align="center">
          {t('relief.excludedToast', { name: excludedPresetName })}
        </AppText>
      )}
      <SoundPickerSheet
        isVisible={isSheetVisible}
        title={t('sleep.soundTitle')}
        selectedKey={selectedKey}
        onSelect={runSelectSleepSound}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: sleepColors.outline,
  },
  name: { flexShrink: 1 },
});
