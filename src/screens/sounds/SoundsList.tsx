import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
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
import { NoiseCard } from './NoiseCard';
import { NoiseTypePicker } from './NoiseTypePicker';
import { FolderMenu } from './presets/FolderMenu';
import { FolderRow } from './presets/FolderRow';
import { PresetListFooter } from './presets/PresetListFooter';
import { PresetListHeader } from './presets/PresetListHeader';
import { PresetMenu } from './presets/PresetMenu';
import { PresetRow } from './presets/PresetRow';
import { useMenu } from './presets/useMenu';
import { SoundOptions } from './SoundOptions';
import {
  SOUNDSCAPE_ROW_INDICES,
  SoundscapeRow,
} from './soundscapes/SoundscapeRow';
import { useSoundscapePlayback } from './soundscapes/useSoundscapePlayback';
import { SoundsTitle } from './SoundsTitle';

type ListItem =
  | PresetListItem
  | { kind: 'sectionBreak' }
  | { kind: 'soundscapeRow'; rowIndex: number };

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
    () => [...createPresetListItems(presets, folders), ...TRAILING_ITEMS],
    [presets, folders],
  );
  const presetMenu = useMenu<Preset>();
  const folderMenu = useMenu<Folder>();

  function renderItem({ item }: { item: ListItem }) {
    switch (item.kind) {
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
        // Anchoring to the first row would move the editor when a preset is saved above that row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        ListHeaderComponent={SoundEditor}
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

/** A tap in the list changes the shown sound, so no part's height may depend on the sound. */
function SoundEditor() {
  return (
    <>
      <View style={styles.editor}>
        <SoundsTitle />
        <NoiseTypePicker />
        <NoiseCard />
        <SoundOptions />
      </View>
      <PresetListHeader />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  editor: { gap: spacing.md, paddingBottom: spacing.xs },
  soundscapeRow: { paddingBottom: spacing.md },
});
