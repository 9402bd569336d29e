import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SectionHeader } from '../../../components/text/SectionHeader';
import {
  type Soundscape,
  SOUNDSCAPES,
} from '../../../domain/sound/soundscapes';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import { spacing } from '../../../theme/layout';
import { SoundscapeCard } from './SoundscapeCard';
import { SOUNDSCAPE_ROW_INDICES, SoundscapeRow } from './SoundscapeRow';
import { useSoundscapePlayback } from './useSoundscapePlayback';

/** The cards that fit on the widest phone. The others render after the launch. */
const VISIBLE_CARD_COUNT = 3;

/** A horizontal list of the soundscapes. It extends over the gutters of its screen. */
export function SoundscapeShelf() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { isLocked, onPlay } = useSoundscapePlayback();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function playFromSheet(soundscape: Soundscape) {
    // The sheet would cover the Paywall.
    if (isLocked) {
      setIsSheetVisible(false);
    }
    onPlay(soundscape);
  }

  return (
    <View style={styles.shelf}>
      <SectionHeader
        title={t('soundscapes.title')}
        action={
          <Button
            variant="text"
            label={t('soundscapes.seeAll')}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <FlatList
        horizontal
        data={SOUNDSCAPES}
        initialNumToRender={VISIBLE_CARD_COUNT}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <SoundscapeCard
            soundscape={item}
            isLocked={isLocked}
            style={isLargeText ? styles.wideCard : styles.card}
            onPlay={onPlay}
          />
        )}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('soundscapes.title')}
        subtitle={t('soundscapes.subtitle')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {SOUNDSCAPE_ROW_INDICES.map(rowIndex => (
          <SoundscapeRow
            key={rowIndex}
            rowIndex={rowIndex}
            isLocked={isLocked}
            onPlay={playFromSheet}
          />
        ))}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target of "See all" already pads the heading.
  shelf: { marginTop: -spacing.sm },
  list: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { width: 148, minHeight: 136 },
  wideCard: { width: 240 },
});
