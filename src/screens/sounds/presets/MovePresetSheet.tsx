import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import {
  RadioGroup,
  type RadioOption,
} from '../../../components/controls/RadioGroup';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import type { Preset } from '../../../domain/schemas/preset';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { movePreset } from '../../../state/presetActions';
import { NewFolderDialog } from './NewFolderDialog';
import type { Menu } from './useMenu';

interface MovePresetSheetProps {
  preset: Preset;
  menu: Menu;
}

export function MovePresetSheet({ preset, menu }: MovePresetSheetProps) {
  const { t } = useTranslation();
  const folders = useAppData(data => data.folders);
  const runMovePreset = useAction(movePreset);
  const folderOptions = folders.map(({ id, name }): RadioOption<string> => ({
    value: id,
    title: name,
    icon: 'folder-outline',
  }));

  function moveToFolder(folderId: string | null) {
    menu.closeMenu();
    runMovePreset(preset.id, folderId);
  }

  return (
    <>
      <BottomSheet
        {...menu.getOverlayProps('move')}
        title={t('presets.folder.move')}
      >
        <RadioGroup
          label={t('presets.folder.move')}
          options={[
            { value: null, title: t('presets.folder.none'), icon: 'close' },
            ...folderOptions,
          ]}
          selectedValue={preset.folderId}
          onSelect={moveToFolder}
        />
        <Button
          variant="text"
          icon="add"
          label={t('presets.folder.create')}
          onPress={() => menu.showStep('newFolder')}
        />
      </BottomSheet>
      <NewFolderDialog
        {...menu.getOverlayProps('newFolder')}
        onCreated={moveToFolder}
      />
    </>
  );
}
