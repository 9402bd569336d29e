import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { SettingsRow } from '../../../components/rows/SettingsRow';
import type { Preset } from '../../../domain/schemas/preset';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { useFormatters } from '../../../hooks/useLocale';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { deletePreset, renamePreset } from '../../../state/presetActions';
import { ItemMenu } from './ItemMenu';
import { MovePresetSheet } from './MovePresetSheet';
import type { Menu } from './useMenu';
import { usePresetChanges } from './usePresetChanges';

interface PresetMenuProps {
  preset: Preset;
  menu: Menu;
}

export function PresetMenu({ preset, menu }: PresetMenuProps) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { isPremium, requirePremium } = usePremiumGate();
  const presets = useAppData(data => data.presets);
  const runRenamePreset = useAction(renamePreset);
  const runDeletePreset = useAction(deletePreset);
  const { saveChanges } = usePresetChanges(preset);

  function handleMove() {
    menu.closeMenu();
    requirePremium(() => menu.showStep('move'));
  }

  function handleUpdate() {
    menu.closeMenu();
    saveChanges();
  }

  return (
    <>
      <ItemMenu
        item={preset}
        allItems={presets}
        menu={menu}
        deleteMessage={t('presets.delete.message')}
        onRename={runRenamePreset}
        onDelete={runDeletePreset}
      >
        <SettingsRow
          icon="sync-outline"
          label={t('presets.update.action')}
          onPress={() => menu.showStep('update')}
        />
        <SettingsRow
          icon="folder-outline"
          label={t('presets.folder.move')}
          isLocked={!isPremium}
          onPress={handleMove}
        />
      </ItemMenu>
      <ConfirmDialog
        {...menu.getOverlayProps('update')}
        title={t('presets.update.title', { name: isolateText(preset.name) })}
        message={t('presets.update.message')}
        confirmLabel={t('presets.update.confirm')}
        onConfirm={handleUpdate}
      />
      <MovePresetSheet preset={preset} menu={menu} />
    </>
  );
}
