import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import {
  type HistoryItem,
  listHistoryItems,
} from '../../domain/insights/sessionHistory';
import { useSessions } from '../../hooks/useSessions';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';
import { HistoryDayHeader } from './HistoryDayHeader';
import { SessionRow } from './SessionRow';

/** FlashList lays out every item that it is given, so a long history is added in pages. */
const PAGE_ITEM_COUNT = 200;

function renderItem({ item }: ListRenderItemInfo<HistoryItem>) {
  return item.type === 'day' ? (
    <HistoryDayHeader day={item} />
  ) : (
    <SessionRow session={item.session} />
  );
}

function getItemKey(item: HistoryItem): string {
  return item.type === 'day' ? item.date : item.session.id;
}

export function SessionHistoryScreen({
  navigation,
}: StackScreenProps<'SessionHistory'>) {
  const { t } = useTranslation();
  const sessions = useSessions();
  const items = useMemo(() => listHistoryItems(sessions), [sessions]);
  const [itemCount, setItemCount] = useState(PAGE_ITEM_COUNT);
  const loadedItems = useMemo(
    () => items.slice(0, itemCount),
    [items, itemCount],
  );
  const header = <ScreenHeader title={t('insights.history.title')} />;

  if (items.length === 0) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            icon="headset-outline"
            label={t('insights.history.chooseSound')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Sounds' }, { pop: true })
            }
          />
        }
      >
        <EmptyState
          subject="ocean"
          title={t('insights.history.emptyTitle')}
          message={t('insights.history.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={loadedItems}
        keyExtractor={getItemKey}
        getItemType={item => item.type}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        onEndReachedThreshold={2}
        onEndReached={() => setItemCount(loadedItems.length + PAGE_ITEM_COUNT)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
