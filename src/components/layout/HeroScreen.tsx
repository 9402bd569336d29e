import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import { usePalette } from '../../hooks/usePalette';
import type { ArtworkSubject } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Artwork } from '../artwork/Artwork';
import { BottomFade } from '../artwork/BottomFade';
import { IconButtonFillContext } from '../controls/IconButton';
import { Screen, type ScreenProps } from './Screen';

/** The artwork's height as a fraction of the window's width. */
const ARTWORK_ASPECT_RATIOS = { full: 0.77, compact: 0.52 };
/** The content starts where the artwork has faded enough to be read over. */
const CONTENT_OVERLAP = 52;
/** The scroll distance over which the header becomes opaque. */
const HEADER_FADE_DISTANCE = 72;

interface HeroScreenProps extends Pick<
  ScreenProps,
  'children' | 'header' | 'footer' | 'stepKey'
> {
  subject: ArtworkSubject;
  /** Leaves more of the screen for the content. */
  isCompact?: boolean;
}

function HeroArtwork({
  subject,
  isCompact,
}: Pick<HeroScreenProps, 'subject' | 'isCompact'>) {
  const size = useIsShortScreen() || isCompact ? 'compact' : 'full';
  const height = Math.round(
    useWindowDimensions().width * ARTWORK_ASPECT_RATIOS[size],
  );
  return (
    <View style={[styles.artwork, { height }]}>
      <Artwork subject={subject} composition="header" />
    </View>
  );
}

/** Lies over the artwork, and becomes opaque as the content scrolls under it. */
function HeroHeader({
  scrollOffsetY,
  children,
}: PropsWithChildren<{ scrollOffsetY: SharedValue<number> }>) {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffsetY.get() / HEADER_FADE_DISTANCE, 0, 1),
  }));
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.headerScrim, isShortScreen && styles.darkScrim]}>
        <BottomFade color={colors.background} startOffset={0} />
      </View>
      <Animated.View style={[styles.headerFill, fillStyle]} />
      <IconButtonFillContext value={colors.scrim}>
        {children}
      </IconButtonFillContext>
    </View>
  );
}

/** A screen whose content starts with artwork. In the sleep palette it is a plain screen. */
export function HeroScreen({
  subject,
  isCompact,
  header,
  children,
  ...screenProps
}: HeroScreenProps) {
  const scrollOffsetY = useSharedValue(0);
  if (usePalette() === 'sleep') {
    return (
      <Screen {...screenProps} header={header}>
        {children}
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <HeroHeader scrollOffsetY={scrollOffsetY}>{header}</HeroHeader>
      <Screen
        {...screenProps}
        hasTopInset={false}
        onScroll={offsetY => scrollOffsetY.set(offsetY)}
      >
        <HeroArtwork subject={subject} isCompact={isCompact} />
        {children}
      </Screen>
    </View>
  );
}

interface HeroListScreenProps<Item> extends HeroScreenProps {
  listProps: Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'onScroll'>;
}

/** A `HeroScreen` whose `children` are followed by a virtualized list. */
export function HeroListScreen<Item>({
  subject,
  isCompact,
  header,
  listProps,
  children,
  ...screenProps
}: HeroListScreenProps<Item>) {
  const scrollOffsetY = useSharedValue(0);
  return (
    <View style={styles.screen}>
      <HeroHeader scrollOffsetY={scrollOffsetY}>{header}</HeroHeader>
      <Screen {...screenProps} hasTopInset={false} isScrollable={false}>
        <FlashList
          contentContainerStyle={styles.listContent}
          maintainVisibleContentPosition={{ disabled: true }}
          {...listProps}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <HeroArtwork subject={subject} isCompact={isCompact} />
              {children}
            </View>
          }
          onScroll={({ nativeEvent }) =>
            scrollOffsetY.set(nativeEvent.contentOffset.y)
          }
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  listContent: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.md },
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  // Keeps the status bar legible over a bright sky.
  headerScrim: {
    ...StyleSheet.absoluteFill,
    opacity: 0.6,
    transform: [{ scaleY: -1 }],
  },
  // On a short screen the title reaches the bright part of the artwork.
  darkScrim: { bottom: '-75%', opacity: 1 },
  headerFill: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.background,
  },
  artwork: {
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -CONTENT_OVERLAP,
  },
});
