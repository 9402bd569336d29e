import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToneWave } from '../../../components/charts/ToneWave';
import { PressableCard } from '../../../components/layout/Card';
import { PlayDisc } from '../../../components/playback/PlayDisc';
import { AppText } from '../../../components/text/AppText';
import { useIsShortScreen } from '../../../hooks/useBreakpoints';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';

interface ToneCardProps {
  name: string;
  frequencyHz: number;
  isPlaying: boolean;
  onPlay(): void;
  onStop(): void;
}

export function ToneCard({
  name,
  frequencyHz,
  isPlaying,
  onPlay,
  onStop,
}: ToneCardProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <PressableCard
      role="button"
      aria-label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
        name,
      })}
      isActive={isPlaying}
      style={styles.card}
      onPress={isPlaying ? onStop : onPlay}
    >
      <View style={styles.content}>
        <AppText variant="heading">{name}</AppText>
        {!isShortScreen && (
          <ToneWave
            frequencyHz={frequencyHz}
            color={isPlaying ? colors.accent : colors.textDisabled}
          />
        )}
      </View>
      <PlayDisc isPlaying={isPlaying} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
});
