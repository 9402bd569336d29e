import { useTranslation } from 'react-i18next';
import type { OverlayControlProps } from '../../../components/overlays/Overlay';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { createFolder } from '../../../state/folderActions';
import { NameDialog } from './NameDialog';

interface NewFolderDialogProps extends OverlayControlProps {
  onCreated?(folderId: string): void;
}

export function NewFolderDialog({
  onCreated,
  ...overlayProps
}: NewFolderDialogProps) {
  const { t } = useTranslation();
  const folders = useAppData(data => data.folders);
  const runCreateFolder = useAction(createFolder);

  function handleSubmit(name: string) {
    const result = runCreateFolder(name);
    if (result.isSaved) {
      onCreated?.(result.value);
    }
    return result;
  }

  return (
    <NameDialog
      {...overlayProps}
      title={t('presets.folder.create')}
      siblings={folders}
      onSubmit={handleSubmit}
    />
  );
}
