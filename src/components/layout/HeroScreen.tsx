import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import { usePalette } from '../../hooks/usePalette';
import type { ArtworkSubject } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { Artwork } from '../artwork/Artwork';
import { HeroHeader } from './HeroHeader';
import { Screen, type ScreenProps } from './Screen';

/** The artwork's height as a fraction of the window's width. */
const ARTWORK_ASPECT_RATIOS = { full: 0.77, compact: 0.52 };
/** The content starts where the artwork has faded enough to be read over. */
const CONTENT_OVERLAP = 40;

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
  artwork: {
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -CONTENT_OVERLAP,
  },
});
