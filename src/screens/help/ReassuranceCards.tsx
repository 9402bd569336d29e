import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useIsRtl } from '../../hooks/useLocale';
import { usePaletteColor } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const CARD_IDS = ['easier', 'seldomSerious', 'stress', 'rightNow'] as const;
type CardId = (typeof CARD_IDS)[number];

const SWIPE_DISTANCE = 24;
const DOT_SIZE = 6;

/** Shows one card at a time. A swipe or an arrow turns to the next, in a loop. */
export function ReassuranceCards() {
  const { t } = useTranslation();
  const isRtl = useIsRtl();
  const dotColor = usePaletteColor(colors.accent, 'textPrimary');
  const [cardId, setCardId] = useState<CardId>('easier');

  function showAdjacentCard(offset: 1 | -1) {
    const index = (CARD_IDS.indexOf(cardId) + offset) % CARD_IDS.length;
    const nextCardId = CARD_IDS.at(index) ?? cardId;
    setCardId(nextCardId);
    AccessibilityInfo.announceForAccessibility(
      t(`help.card.${nextCardId}.message`),
    );
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({ translationX }) => {
      const isForward = isRtl ? translationX > 0 : translationX < 0;
      scheduleOnRN(showAdjacentCard, isForward ? 1 : -1);
    },
  });

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View style={styles.pages}>
          {CARD_IDS.map(id => (
            <CardPage key={id} cardId={id} isVisible={id === cardId} />
          ))}
        </View>
      </GestureDetector>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('help.previousCard')}
          color={colors.accent}
          backgroundColor={colors.transparent}
          onPress={() => showAdjacentCard(-1)}
        />
        <Row gap={spacing.xs}>
          {CARD_IDS.map(id => (
            <View
              key={id}
              style={[
                styles.dot,
                id === cardId && styles.currentDot,
                { backgroundColor: dotColor },
              ]}
            />
          ))}
        </Row>
        <IconButton
          icon="chevron-forward"
          label={t('help.nextCard')}
          color={colors.accent}
          backgroundColor={colors.transparent}
          onPress={() => showAdjacentCard(1)}
        />
      </Row>
    </Card>
  );
}

interface CardPageProps {
  cardId: CardId;
  isVisible: boolean;
}

function CardPage({ cardId, isVisible }: CardPageProps) {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0),
  }));
  return (
    <Animated.View aria-hidden={!isVisible} style={[styles.page, fadeStyle]}>
      <AppText role="heading" variant="heading">
        {t(`help.card.${cardId}.title`)}
      </AppText>
      <AppText color={colors.textBody}>
        {t(`help.card.${cardId}.message`)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  pages: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: -spacing.sm,
  },
  // The pages overlap, so the tallest sets the height and the controls below never move.
  page: { width: '100%', marginEnd: '-100%', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    opacity: 0.35,
  },
  currentDot: { width: 3 * DOT_SIZE, opacity: 1 },
});
