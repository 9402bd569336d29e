import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Button } from '../../components/controls/Button';
import { IconDisc } from '../../components/icons/IconDisc';
import { SoundPickerSheet } from '../../components/playback/soundPicker/SoundPickerSheet';
import { LinkRow } from '../../components/rows/LinkRow';
import { AppText } from '../../components/text/AppText';
import type { SoundChoice, SoundKey } from '../../domain/schemas/sound';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import { getChoiceArtworkSubject } from '../../playback/playbackSelectors';
import { sizes, spacing } from '../../theme/layout';
import { usePlanSound } from './usePlanSound';

interface PlanSoundFieldProps {
  soundKey: SoundKey | null;
  onChange(soundKey: SoundKey | null): void;
}

export function PlanSoundField({ soundKey, onChange }: PlanSoundFieldProps) {
  const { t } = useTranslation();
  const planSound = usePlanSound(soundKey);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function handleSelect(choice: SoundChoice) {
    setIsPickerVisible(false);
    onChange(getSoundKey(choice));
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('flareUpPlan.sound.label')}</AppText>
      <LinkRow
        title={planSound?.name ?? t('flareUpPlan.sound.choose')}
        leading={
          planSound ? (
            <Thumbnail
              subject={getChoiceArtworkSubject(planSound.choice)}
              size={sizes.iconDisc}
            />
          ) : (
            <IconDisc name="musical-notes-outline" />
          )
        }
        onPress={() => setIsPickerVisible(true)}
      />
      {soundKey !== null && (
        <Button
          variant="text"
          label={t('flareUpPlan.sound.remove')}
          style={styles.removeButton}
          onPress={() => onChange(null)}
        />
      )}
      <SoundPickerSheet
        isVisible={isPickerVisible}
        title={t('flareUpPlan.sound.choose')}
        selectedKey={soundKey}
        onSelect={handleSelect}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  removeButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
