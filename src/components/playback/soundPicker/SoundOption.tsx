import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findExcludedKey } from '../../../domain/relief/exclusions';
import type { SoundChoice } from '../../../domain/schemas/sound';
import { getSoundKey } from '../../../domain/sound/soundCatalog';
import { useSoundName } from '../../../hooks/playback/useSoundName';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import { getChoiceArtworkSubject } from '../../../playback/playbackSelectors';
import { setSoundExcluded } from '../../../state/reliefActions';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/layout';
import { Thumbnail } from '../../artwork/Thumbnail';
import { Button } from '../../controls/Button';
import { RadioIcon } from '../../controls/RadioIcon';
import { LockIcon } from '../../icons/LockIcon';
import { Card, PressableCard } from '../../layout/Card';
import { AppText } from '../../text/AppText';
import { useSoundDetails } from './useSoundDetails';

interface SoundOptionProps {
  choice: SoundChoice;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

/** A row of the picker. An excluded sound has to be brought back before it can be selected. */
export function SoundOption({
  choice,
  isSelected,
  isLocked,
  onPress,
}: SoundOptionProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const details = useSoundDetails(choice);
  const excludedKey = useAppData(data => findExcludedKey(data.relief, choice));
  const runSetSoundExcluded = useAction(setSoundExcluded);

  if (excludedKey) {
    const reason =
      excludedKey === getSoundKey(choice)
        ? t('soundPicker.excluded')
        : t('relief.excludedToast', {
            name: t(`sound.noiseName.${choice.sound.noiseType}`),
          });
    return (
      <Card style={[styles.option, !isLargeText && styles.row]}>
        <SoundSummary choice={choice} details={reason} />
        <Button
          variant="text"
          label={t('relief.include')}
          onPress={() => runSetSoundExcluded(excludedKey, false)}
        />
      </Card>
    );
  }
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      isActive={isSelected}
      style={[styles.option, styles.row]}
      onPress={onPress}
    >
      <SoundSummary choice={choice} details={details} />
      <View style={styles.indicator}>
        {isLocked ? <LockIcon /> : <RadioIcon isSelected={isSelected} />}
      </View>
    </PressableCard>
  );
}

interface SoundSummaryProps {
  choice: SoundChoice;
  details: string;
}

function SoundSummary({ choice, details }: SoundSummaryProps) {
  const name = useSoundName(choice);
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && (
        <Thumbnail
          subject={getChoiceArtworkSubject(choice)}
          size={sizes.touchTarget}
        />
      )}
      <View style={styles.text}>
        <AppText weight="semiBold">{name}</AppText>
        {details !== '' && (
          <AppText variant="caption" color={colors.textSecondary}>
            {details}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.xs,
    minHeight: sizes.button,
    marginBottom: spacing.sm,
    padding: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, paddingStart: spacing.sm },
  indicator: { alignItems: 'center', width: sizes.iconDisc },
});
