import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { PressableScale } from '../../components/controls/PressableScale';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useIsPlaying } from '../../hooks/playback/usePlayback';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { sleepColors } from '../../theme/colors';
import { iconSizes, radii, sizes, spacing } from '../../theme/layout';
import { SleepSoundSheet } from './SleepSoundSheet';

export function SleepHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSoundName } = useSoundLabels();
  const isPlaying = useIsPlaying('sleep');
  const name = useAppData(data =>
    getSoundName(data.settings.sleepSelection, data.presets),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Row gap={0} style={styles.titleRow}>
        <IconButton
          icon="chevron-down"
          label={t(isPlaying ? 'sleep.leave' : 'common.close')}
          color={sleepColors.textPrimary}
          backgroundColor={sleepColors.surface}
          onPress={navigation.goBack}
        />
        <View style={styles.title}>
          <Icon
            name="moon"
            size={iconSizes.lg}
            color={sleepColors.textPrimary}
          />
          <AppText
            role="heading"
            variant="heading"
            align="center"
            color={sleepColors.textPrimary}
          >
            {t('sleep.title')}
          </AppText>
        </View>
      </Row>
      <PressableScale
        role="button"
        aria-label={t('sleep.changeSound', { name })}
        style={styles.soundButton}
        onPress={() => setIsSheetVisible(true)}
      >
        <AppText
          align="center"
          color={sleepColors.textPrimary}
          style={styles.soundName}
        >
          {name}
        </AppText>
        <Icon
          name="chevron-expand"
          size={iconSizes.sm}
          color={sleepColors.textSecondary}
        />
      </PressableScale>
      <SleepSoundSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-start', paddingEnd: sizes.touchTarget },
  title: { flex: 1, alignItems: 'center', gap: spacing.xs },
  soundButton: {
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
  soundName: { flexShrink: 1 },
});
