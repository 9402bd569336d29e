import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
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
  // The indicator cannot be tinted amber.
  const hasScrollIndicator = usePalette() !== 'sleep';
  return (
    <BottomSheet {...sheetProps} isScrollable={false}>
      <FlashList
        showsVerticalScrollIndicator={hasScrollIndicator}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
