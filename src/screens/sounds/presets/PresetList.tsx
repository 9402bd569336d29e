import { FlashList } from '@shopify/flash-list';
import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder, Preset } from '../../../domain/schemas/preset';
import {
  createPresetListItems,
  type PresetListItem,
} from '../../../domain/sound/presets';
import { useAppData } from '../../../hooks/useAppData';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { spacing } from '../../../theme/layout';
import { FolderMenu } from './FolderMenu';
import { FolderRow } from './FolderRow';
import { PresetListFooter } from './PresetListFooter';
import { PresetListHeader } from './PresetListHeader';
import { PresetMenu } from './PresetMenu';
import { PresetRow } from './PresetRow';
import { useMenu } from './useMenu';

function getItemKey(item: PresetListItem): string {
  const { id } = item.kind === 'preset' ? item.preset : item.folder;
  return `${item.kind}:${id}`;
}

/** The presets, grouped by folder. `children` scroll with the list, above it. */
export function PresetList({ children }: PropsWithChildren) {
  const { requirePremium } = usePremiumGate();
  const presets = useAppData(data => data.presets);
  const folders = useAppData(data => data.folders);
  const items = useMemo(
    () => createPresetListItems(presets, folders),
    [presets, folders],
  );
  const presetMenu = useMenu<Preset>();
  const folderMenu = useMenu<Folder>();

  function renderItem({ item }: { item: PresetListItem }) {
    return item.kind === 'preset' ? (
      <PresetRow
        preset={item.preset}
        onOpenOptions={() => presetMenu.openMenu(item.preset)}
      />
    ) : (
      <FolderRow
        name={item.folder.name}
        isEmpty={item.presetCount === 0}
        onOpenOptions={() =>
          requirePremium(() => folderMenu.openMenu(item.folder))
        }
      />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={item => item.kind}
        // Anchoring to the first row would move the editor whenever its height changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <PresetListHeader />
          </View>
        }
        ListFooterComponent={PresetListFooter}
      />
      {presetMenu.target && (
        <PresetMenu preset={presetMenu.target} menu={presetMenu} />
      )}
      {folderMenu.target && (
        <FolderMenu folder={folderMenu.target} menu={folderMenu} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  header: { gap: spacing.md },
});
