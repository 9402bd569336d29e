import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../domain/schemas/preset';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { deleteFolder, renameFolder } from '../../../state/folderActions';
import { ItemMenu } from './ItemMenu';
import type { Menu } from './useMenu';

interface FolderMenuProps {
  folder: Folder;
  menu: Menu;
}

export function FolderMenu({ folder, menu }: FolderMenuProps) {
  const { t } = useTranslation();
  const folders = useAppData(data => data.folders);
  const runRenameFolder = useAction(renameFolder);
  const runDeleteFolder = useAction(deleteFolder);
  return (
    <ItemMenu
      item={folder}
      allItems={folders}
      menu={menu}
      deleteMessage={t('presets.folder.deleteMessage')}
      onRename={runRenameFolder}
      onDelete={runDeleteFolder}
    />
  );
}
