import { createId } from '../utils/random';
import type { StateContext } from './StateContext';

/** Returns the new folder's id. */
export function createFolder(
  { store, services: { clock, random } }: StateContext,
  name: string,
): string {
  const now = clock.getNow();
  const folder = {
    id: createId(now, random),
    name,
    createdAt: now.toISOString(),
  };
  store.commitChanges({ folders: [...store.getState().folders, folder] });
  return folder.id;
}

export function renameFolder(
  { store }: StateContext,
  folderId: string,
  name: string,
): void {
  const { folders } = store.getState();
  store.commitChanges({
    folders: folders.map(folder =>
      folder.id === folderId ? { ...folder, name } : folder,
    ),
  });
}

/** Keeps the folder's presets, without a folder. */
export function deleteFolder({ store }: StateContext, folderId: string): void {
  const { folders, presets } = store.getState();
  store.commitChanges({
    folders: folders.filter(({ id }) => id !== folderId),
    presets: presets.map(preset =>
      preset.folderId === folderId ? { ...preset, folderId: null } : preset,
    ),
  });
}
