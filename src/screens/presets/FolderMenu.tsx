import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import type { Folder } from '../../domain/schemas/preset';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { deleteFolder, renameFolder } from '../../state/folderActions';
import { NameDialog } from './NameDialog';
import type { Menu } from './useMenu';

interface FolderMenuProps {
  folder: Folder;
  menu: Menu;
}

export function FolderMenu({ folder, menu }: FolderMenuProps) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const folders = useAppData(data => data.folders);
  const saveName = useAction(renameFolder);
  const removeFolder = useAction(deleteFolder);

  function handleDelete() {
    menu.closeMenu();
    removeFolder(folder.id);
  }

  return (
    <>
      <BottomSheet {...menu.getOverlayProps('options')} title={folder.name}>
        <SettingsGroup>
          <SettingsRow
            icon="pencil-outline"
            label={t('presets.rename')}
            onPress={() => menu.showStep('rename')}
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
        initialName={folder.name}
        siblings={folders.filter(({ id }) => id !== folder.id)}
        onSubmit={name => saveName(folder.id, name)}
      />
      <ConfirmDialog
        {...menu.getOverlayProps('delete')}
        isDestructive
        title={t('presets.delete.title', { name: isolateText(folder.name) })}
        message={t('presets.folder.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
      />
    </>
  );
}
