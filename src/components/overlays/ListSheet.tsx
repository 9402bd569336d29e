import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ListSheetProps<Item> extends Omit<
  BottomSheetProps,
  'children' | 'isScrollable'
> {
  listProps: FlashListProps<Item>;
}

/** A sheet around a virtualized list. */
export function ListSheet<Item>({
  listProps,
  ...sheetProps
}: ListSheetProps<Item>) {
  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <FlashList
        showsVerticalScrollIndicator={sheetProps.palette !== 'sleep'}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
