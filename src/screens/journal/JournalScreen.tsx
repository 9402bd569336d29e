import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { listEntriesNewestFirst } from '../../domain/journal/journal';
import type { JournalEntry } from '../../domain/schemas/journal';
import { useAppData } from '../../hooks/useAppData';
import { spacing } from '../../theme/layout';
import { JournalEntryRow } from './JournalEntryRow';
import { JournalListHeader } from './JournalListHeader';
import { useFormAutoScroll } from './useFormAutoScroll';

function renderEntry({ item }: ListRenderItemInfo<JournalEntry>) {
  return <JournalEntryRow entry={item} />;
}

export function JournalScreen() {
  const journal = useAppData(data => data.journal);
  const entries = useMemo(() => listEntriesNewestFirst(journal), [journal]);
  const listRef = useRef<FlashListRef<JournalEntry>>(null);
  const { handleViewportLayout, scrollHandlers } = useFormAutoScroll(offset =>
    listRef.current?.scrollToOffset({ offset, animated: true }),
  );

  return (
    <Screen isScrollable={false}>
      <View style={styles.viewport} onLayout={handleViewportLayout}>
        <FlashList
          ref={listRef}
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={renderEntry}
          ListHeaderComponent={
            <JournalListHeader scrollHandlers={scrollHandlers} />
          }
          // Anchoring to a row would move the form whenever its height changes.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
});
