import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SoundChoice, SoundKey } from '../../../domain/schemas/sound';
import {
  getSoundKey,
  groupSoundChoices,
} from '../../../domain/sound/soundCatalog';
import { findSoundscape } from '../../../domain/sound/soundscapes';
import { useAppData } from '../../../hooks/useAppData';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { ListSheet } from '../../overlays/ListSheet';
import type { OverlayControlProps } from '../../overlays/Overlay';
import { AppText } from '../../text/AppText';
import { SoundOption } from './SoundOption';

/** A string is the title of a section. */
type ListItem = string | SoundChoice;

interface SoundPickerSheetProps extends OverlayControlProps {
  title: string;
  selectedKey: SoundKey | null;
  onSelect(choice: SoundChoice): void;
}

/** Offers the plain noises, the soundscapes and the user's presets. A selection leaves it open. */
export function SoundPickerSheet({
  selectedKey,
  onSelect,
  ...sheetProps
}: SoundPickerSheetProps) {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const presets = useAppData(data => data.presets);
  const profile = useAppData(data => data.profile);

  const items = useMemo((): ListItem[] => {
    const groups = groupSoundChoices({ presets, profile });
    return [
      t('soundPicker.noises'),
      ...groups.noises,
      t('soundscapes.title'),
      ...groups.soundscapes,
      ...(presets.length > 0 ? [t('presets.title'), ...groups.presets] : []),
    ];
  }, [presets, profile, t]);

  function selectAfterPurchase(choice: SoundChoice) {
    // The sheet would cover the Paywall.
    sheetProps.onDismiss();
    requirePremium(() => onSelect(choice));
  }

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item === 'string') {
      return (
        <AppText
          role="heading"
          variant="label"
          color={colors.textSecondary}
          style={styles.sectionTitle}
        >
          {item}
        </AppText>
      );
    }
    const isSelected = getSoundKey(item) === selectedKey;
    // A lapse does not take away the soundscape that is already selected.
    const isLocked =
      !isPremium && !isSelected && findSoundscape(item.presetId) !== undefined;
    return (
      <SoundOption
        choice={item}
        isSelected={isSelected}
        isLocked={isLocked}
        onPress={() => (isLocked ? selectAfterPurchase(item) : onSelect(item))}
      />
    );
  }

  return (
    <ListSheet
      {...sheetProps}
      listProps={{
        data: items,
        renderItem,
        keyExtractor: item =>
          typeof item === 'string' ? item : getSoundKey(item),
        getItemType: item => typeof item,
      }}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
