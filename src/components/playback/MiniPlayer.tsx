import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import {
  useReasonText,
  useSourceName,
  useTimerText,
} from '../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { useTextStyle } from '../../hooks/useTextStyle';
import { getArtworkSubject } from '../../playback/playbackSelectors';
import { isPlayingOrStarting } from '../../playback/PlaybackState';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { clamp } from '../../utils/math';
import { Thumbnail } from '../artwork/Thumbnail';
import { IconButton } from '../controls/IconButton';
import { PressableScale } from '../controls/PressableScale';
import { Row } from '../layout/Row';
import { TouchDelay } from '../layout/TouchDelay';
import { AppText } from '../text/AppText';
import { PlaybackToggle } from './PlaybackToggle';

const PILL_HEIGHT = 64;
const MAX_TEXT_SCALE = 1.4;
/** The fraction of the window's height that one enlarged line may take. */
const MAX_LINE_HEIGHT_RATIO = 0.07;

/** The pill takes its height from every tab, so tall scripts grow less. */
function useMaxTextScale(): number {
  const { lineHeight } = useTextStyle({ variant: 'label', maxScale: 1 });
  const maxLineHeight = useWindowDimensions().height * MAX_LINE_HEIGHT_RATIO;
  return clamp(maxLineHeight / lineHeight, 1, MAX_TEXT_SCALE);
}

export function MiniPlayer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playback = usePlayback();
  const isLargeText = useIsLargeText();
  const maxScale = useMaxTextScale();
  const name = useSourceName();
  const subject = usePlaybackState(getArtworkSubject);
  const isPlaying = usePlaybackState(isPlayingOrStarting);
  const routeName = usePlaybackState(({ request }) =>
    request?.origin === 'sleep' ? 'SleepMode' : 'Player',
  );
  if (subject === null) {
    // The second tap of a double tap on Stop must not reach what replaces the pill.
    return (
      <View style={styles.formerBounds}>
        <TouchDelay />
      </View>
    );
  }

  return (
    <Row gap={0} style={styles.pill}>
      <PressableScale
        role="button"
        accessibilityHint={t('player.openHint')}
        style={styles.summary}
        onPress={() => navigation.navigate(routeName)}
      >
        {!isLargeText && (
          <Thumbnail isRound subject={subject} size={sizes.touchTarget} />
        )}
        <View style={styles.text}>
          <AppText
            variant="label"
            weight="bold"
            maxScale={maxScale}
            numberOfLines={1}
          >
            {name}
          </AppText>
          <MiniPlayerStatus maxScale={maxScale} />
        </View>
      </PressableScale>
      {!isPlaying && (
        <IconButton
          icon="stop"
          label={t('common.stop')}
          color={colors.textSecondary}
          backgroundColor={colors.transparent}
          onPress={playback.stop}
        />
      )}
      <PlaybackToggle />
    </Row>
  );
}

function MiniPlayerStatus({ maxScale }: { maxScale: number }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getAmbienceLabel } = useSoundLabels();
  const reasonText = useReasonText();
  const timerText = useTimerText('player.timeLeft');
  const sourceText = usePlaybackState(({ request }) =>
    request?.source.kind === 'noise'
      ? getAmbienceLabel(request.source.sound)
      : t('player.music'),
  );
  const isLargeText = useIsLargeText();
  const details = isLargeText
    ? [timerText ?? sourceText]
    : [timerText, sourceText];
  // The tabs stay mounted under every screen, so the full players need no announcement.
  useAnnouncement(reasonText);

  return (
    <AppText
      variant="caption"
      maxScale={maxScale}
      numberOfLines={reasonText && !isLargeText ? 2 : 1}
      color={reasonText ? colors.warning : colors.textSecondary}
    >
      {reasonText ?? joinDetails(details)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: PILL_HEIGHT,
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm - sizes.border,
    borderRadius: PILL_HEIGHT / 2,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceElevated,
  },
  formerBounds: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: -(PILL_HEIGHT + spacing.sm),
    height: PILL_HEIGHT,
    pointerEvents: 'box-none',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
  },
  text: { flex: 1, paddingStart: spacing.md, paddingVertical: spacing.xs },
});
