import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { SettingsGroup } from '../../../components/rows/SettingsGroup';
import { SettingsRow } from '../../../components/rows/SettingsRow';
import type { Folder, Preset } from '../../../domain/schemas/preset';
import { useFormatters } from '../../../hooks/useLocale';
import { NameDialog } from './NameDialog';
import type { Menu } from './useMenu';

interface ItemMenuProps extends PropsWithChildren {
  item: Preset | Folder;
  /** Every item of the same kind, for the check that a new name is unique. */
  allItems: readonly (Preset | Folder)[];
  menu: Menu;
  deleteMessage: string;
  onRename(id: string, name: string): { isSaved: boolean };
  onDelete(id: string): void;
}

/** The options sheet of a preset or folder. `children` are the rows between Rename and Delete. */
export function ItemMenu({
  item,
  allItems,
  menu,
  deleteMessage,
  onRename,
  onDelete,
  children,
}: ItemMenuProps) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();

  function handleDelete() {
    menu.closeMenu();
    onDelete(item.id);
  }

  return (
    <>
      <BottomSheet {...menu.getOverlayProps('options')} title={item.name}>
        <SettingsGroup>
          <SettingsRow
            icon="pencil-outline"
            label={t('presets.rename')}
            onPress={() => menu.showStep('rename')}
          />
          {children}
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
        initialName={item.name}
        siblings={allItems.filter(({ id }) => id !== item.id)}
        onSubmit={name => onRename(item.id, name)}
      />
      <ConfirmDialog
        {...menu.getOverlayProps('delete')}
        isDestructive
        title={t('presets.delete.title', { name: isolateText(item.name) })}
        message={deleteMessage}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
      />
    </>
  );
}
