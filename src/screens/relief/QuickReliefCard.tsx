import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork/Artwork';
import { PressableScale } from '../../components/controls/PressableScale';
import { Row } from '../../components/layout/Row';
import { PlayDisc } from '../../components/playback/PlayDisc';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { chooseQuickReliefSound } from '../../domain/relief/quickRelief';
import { useIsPlaying, usePlayback } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { useAppData, useAppDataReader } from '../../hooks/useAppData';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { playSound } from '../../playback/soundActions';
import { radii, sizes, spacing } from '../../theme/layout';

const CARD_HEIGHT = 176;
/** Keeps the text below the horizon of the artwork. */
const TEXT_TOP_OFFSET = 72;

export function QuickReliefCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const runPlaySound = useAction(playSound);
  const readAppData = useAppDataReader();
  const { isPremium, requirePremium } = usePremiumGate();
  const isPlaying = useIsPlaying('quickRelief');
  const soundDescription = useAppData(data => {
    const { sound, preset, isPreferred } = chooseQuickReliefSound(data);
    const name = preset?.name ?? t(`sound.noiseName.${sound.noiseType}`);
    return isPreferred ? t('relief.quick.best', { name }) : name;
  });

  function startQuickRelief() {
    const state = playback.stateStore.getState();
    if (state.request?.origin !== 'quickRelief') {
      const { sound, preset } = chooseQuickReliefSound(readAppData());
      runPlaySound('quickRelief', {
        sound,
        presetId: preset?.id ?? null,
        timerMin: null,
      });
    } else if (state.status === 'paused' && state.reason === 'user') {
      // Other pauses stay, so that a headphone disconnection cannot resume on the speaker.
      playback.resume();
    }
    navigation.navigate('QuickRelief');
  }

  return (
    <PressableScale
      role="button"
      hapticEffect="medium"
      style={styles.card}
      onPress={() => requirePremium(startQuickRelief)}
    >
      <Artwork subject="habituation" composition="banner" />
      <View style={styles.badgeArea}>
        {!isPremium && <Badge icon="lock-closed" label={t('common.premium')} />}
      </View>
      <Row>
        <View style={styles.text}>
          <AppText variant="section">{t('relief.quick.title')}</AppText>
          <AppText variant="label" weight="regular">
            {isPremium ? soundDescription : t('relief.quick.locked')}
          </AppText>
        </View>
        <PlayDisc
          isPlaying={isPlaying}
          playingIcon="volume-medium"
          size={sizes.button}
        />
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    minHeight: CARD_HEIGHT,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  badgeArea: { minHeight: TEXT_TOP_OFFSET },
  text: { flex: 1, gap: spacing.xs },
});
