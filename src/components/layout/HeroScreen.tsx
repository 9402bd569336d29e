import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ArtworkSubject } from '../../theme/artwork';
import { Artwork } from '../artwork/Artwork';
import { Screen } from './Screen';

const ARTWORK_HEIGHT_RATIO = 0.26;
const MAX_ARTWORK_HEIGHT = 224;
/** The content starts where the artwork has faded enough to be read over. */
const CONTENT_OFFSET_RATIO = 0.78;

interface HeroScreenProps extends PropsWithChildren {
  subject: ArtworkSubject;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen with artwork behind its header. */
export function HeroScreen({
  subject,
  header,
  footer,
  children,
}: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  const artworkHeight = Math.min(
    Math.round(useWindowDimensions().height * ARTWORK_HEIGHT_RATIO),
    MAX_ARTWORK_HEIGHT,
  );
  return (
    <Screen
      background={
        <View style={[styles.artwork, { height: artworkHeight }]}>
          <Artwork subject={subject} composition="header" />
        </View>
      }
      header={
        <View
          style={{
            minHeight: artworkHeight * CONTENT_OFFSET_RATIO - insets.top,
          }}
        >
          {header}
        </View>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', top: 0, start: 0, end: 0 },
});
