import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import type { Preset } from '../../domain/schemas/preset';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { deletePreset, renamePreset } from '../../state/presetActions';
import { MovePresetSheet } from './MovePresetSheet';
import { NameDialog } from './NameDialog';
import type { Menu } from './useMenu';
import { useUpdatePreset } from './useUpdatePreset';

interface PresetMenuProps {
  preset: Preset;
  menu: Menu;
}

export function PresetMenu({ preset, menu }: PresetMenuProps) {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const presets = useAppData(data => data.presets);
  const saveName = useAction(renamePreset);
  const removePreset = useAction(deletePreset);
  const updatePreset = useUpdatePreset();
  const name = useFormatters().isolateText(preset.name);

  function handleMove() {
    menu.closeMenu();
    requirePremium(() => menu.showStep('move'));
  }

  function handleUpdate() {
    menu.closeMenu();
    updatePreset(preset.id);
  }

  function handleDelete() {
    menu.closeMenu();
    removePreset(preset.id);
  }

  return (
    <>
      <BottomSheet {...menu.getOverlayProps('options')} title={preset.name}>
        <SettingsGroup>
          <SettingsRow
            icon="pencil-outline"
            label={t('presets.rename')}
            onPress={() => menu.showStep('rename')}
          />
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
          <SettingsRow
            isDestructive
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => menu.showStep('delete')}
          />
        </SettingsGroup>
      </BottomSheet>
      <NameDialog
        {...menu.getOverlayProps('rename')}
        title={t('presets.rename')}
        initialName={preset.name}
        siblings={presets.filter(({ id }) => id !== preset.id)}
        onSubmit={newName => saveName(preset.id, newName)}
      />
      <ConfirmDialog
        {...menu.getOverlayProps('update')}
        title={t('presets.update.title', { name })}
        message={t('presets.update.message')}
        confirmLabel={t('presets.update.confirm')}
        onConfirm={handleUpdate}
      />
      <MovePresetSheet preset={preset} menu={menu} />
      <ConfirmDialog
        {...menu.getOverlayProps('delete')}
        isDestructive
        title={t('presets.delete.title', { name })}
        message={t('presets.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
      />
    </>
  );
}
