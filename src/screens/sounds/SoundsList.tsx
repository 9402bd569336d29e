import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/text/SectionHeader';
import type { Folder, Preset } from '../../domain/schemas/preset';
import {
  createPresetListItems,
  type PresetListItem,
} from '../../domain/sound/presets';
import { useAppData } from '../../hooks/useAppData';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { spacing } from '../../theme/layout';
import { FolderMenu } from './presets/FolderMenu';
import { FolderRow } from './presets/FolderRow';
import { PresetListFooter } from './presets/PresetListFooter';
import { PresetMenu } from './presets/PresetMenu';
import { PresetRow } from './presets/PresetRow';
import { useMenu } from './presets/useMenu';
import { SoundEditor } from './SoundEditor';
import {
  SOUNDSCAPE_ROW_INDICES,
  SoundscapeRow,
} from './soundscapes/SoundscapeRow';
import { useSoundscapePlayback } from './soundscapes/useSoundscapePlayback';

type ListItem =
  | PresetListItem
  | { kind: 'editor' }
  | { kind: 'sectionBreak' }
  | { kind: 'soundscapeRow'; rowIndex: number };

/** How far beyond the viewport rows are rendered. Few are until the user scrolls, so that the tab opens quickly. */
const DRAW_DISTANCES = { initial: 40, scrolled: 300 };

/** As the list's header, the editor's height would be added to the draw distance. */
const EDITOR_ITEM: ListItem = { kind: 'editor' };
const TRAILING_ITEMS: ListItem[] = [
  { kind: 'sectionBreak' },
  ...SOUNDSCAPE_ROW_INDICES.map((rowIndex): ListItem => ({
    kind: 'soundscapeRow',
    rowIndex,
  })),
];

function getItemKey(item: ListItem): string {
  switch (item.kind) {
    case 'preset':
      return `preset:${item.preset.id}`;
    case 'folder':
      return `folder:${item.folder.id}`;
    case 'editor':
    case 'sectionBreak':
      return item.kind;
    case 'soundscapeRow':
      return `soundscapeRow:${item.rowIndex}`;
  }
}

/** The editor, the presets and the soundscapes, in one virtualized list. */
export function SoundsList({ bottomInset }: { bottomInset: number }) {
  const { t } = useTranslation();
  const { requirePremium } = usePremiumGate();
  const soundscapePlayback = useSoundscapePlayback();
  const presets = useAppData(data => data.presets);
  const folders = useAppData(data => data.folders);
  const items = useMemo(
    () => [
      EDITOR_ITEM,
      ...createPresetListItems(presets, folders),
      ...TRAILING_ITEMS,
    ],
    [presets, folders],
  );
  const [hasScrolled, setHasScrolled] = useState(false);
  const presetMenu = useMenu<Preset>();
  const folderMenu = useMenu<Folder>();

  function renderItem({ item }: { item: ListItem }) {
    switch (item.kind) {
      case 'editor':
        return <SoundEditor />;
      case 'preset':
        return (
          <PresetRow preset={item.preset} onOpenOptions={presetMenu.openMenu} />
        );
      case 'folder':
        return (
          <FolderRow
            name={item.folder.name}
            isEmpty={item.presetCount === 0}
            onOpenOptions={() =>
              requirePremium(() => folderMenu.openMenu(item.folder))
            }
          />
        );
      case 'sectionBreak':
        return (
          <>
            <PresetListFooter />
            <SectionHeader title={t('soundscapes.title')} />
          </>
        );
      case 'soundscapeRow':
        return (
          <View style={styles.soundscapeRow}>
            <SoundscapeRow {...soundscapePlayback} rowIndex={item.rowIndex} />
          </View>
        );
    }
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={item => item.kind}
        // Anchoring to a row would scroll the list when that row moves to a folder.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        drawDistance={DRAW_DISTANCES[hasScrolled ? 'scrolled' : 'initial']}
        onScroll={() => setHasScrolled(true)}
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
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  soundscapeRow: { paddingBottom: spacing.md },
});
