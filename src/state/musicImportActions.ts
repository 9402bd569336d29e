import { findSkipReason, splitMusicFileName } from '../domain/music/musicFile';
import type { MusicImport, SkipReason } from '../domain/music/MusicImport';
import { findSong } from '../domain/music/playlist';
import type { PickedFile } from '../services/FileService';
import { createErrorHandler } from '../services/Logger';
import { createId } from '../utils/random';
import type { StateContext } from './StateContext';

type FileOutcome = SkipReason | 'added' | 'canceled';

/** The state becomes null during an import when all data is deleted. */
function isImportRunning({ musicImportStore }: StateContext): boolean {
  return musicImportStore.getState()?.status === 'running';
}

function updateImport(
  { musicImportStore }: StateContext,
  getChanges: (musicImport: MusicImport) => Partial<MusicImport>,
): void {
  musicImportStore.setState(
    state => state && { ...state, ...getChanges(state) },
    true,
  );
}

/**
 * Lets the user pick files and appends them in natural name order. Each song is
 * stored as soon as it is copied. `musicImportStore` has the progress.
 * Resolves to null when the user closes the picker.
 */
export async function importMusic(
  context: StateContext,
): Promise<MusicImport | null> {
  const { i18n, musicImportStore, services } = context;
  const collator = new Intl.Collator(i18n.language, { numeric: true });
  const pickedFiles = (await services.files.pickFiles('audio'))
    .map(file => ({ ...file, name: file.name ?? i18n.t('music.untitled') }))
    .sort((first, second) => collator.compare(first.name, second.name));
  if (pickedFiles.length === 0) {
    return null;
  }
  musicImportStore.setState({
    status: 'running',
    fileCount: pickedFiles.length,
    addedCount: 0,
    skippedFiles: [],
  });
  for (const file of pickedFiles) {
    if (isImportRunning(context)) {
      recordOutcome(context, file.name, await importFile(context, file));
    }
    await services.files
      .releasePickedFile(file)
      .catch(createErrorHandler(services.logger, 'music.releaseFile'));
  }
  updateImport(context, () => ({ status: 'finished' }));
  return musicImportStore.getState();
}

/** Keeps the songs that were added, and discards the one that is being copied. */
export function cancelMusicImport(context: StateContext): void {
  if (isImportRunning(context)) {
    updateImport(context, () => ({ status: 'canceling' }));
  }
}

export function dismissMusicImport({ musicImportStore }: StateContext): void {
  musicImportStore.setState(null);
}

function recordOutcome(
  context: StateContext,
  name: string,
  outcome: FileOutcome,
): void {
  if (outcome === 'added') {
    updateImport(context, ({ addedCount }) => ({ addedCount: addedCount + 1 }));
  } else if (outcome !== 'canceled') {
    updateImport(context, ({ skippedFiles }) => ({
      skippedFiles: [...skippedFiles, { name, reason: outcome }],
    }));
  }
}

/** Never rejects, and leaves a copy only of a song that was added. */
async function importFile(
  context: StateContext,
  file: PickedFile & { name: string },
): Promise<FileOutcome> {
  const { store } = context;
  const { audioOutput, clock, files, logger, random } = context.services;
  const { title, extension } = splitMusicFileName(file.name);
  const reasonBeforeCopy = findSkipReason(
    store.getState().songs,
    title,
    file.sizeBytes,
  );
  if (reasonBeforeCopy) {
    return reasonBeforeCopy;
  }
  // The decoder opens neither content URIs nor percent-encoded paths.
  const fileName = createId(clock.getNow(), random) + extension;
  const path = files.getPath('music', fileName);
  try {
    await files.copyPickedFile(file, path);
    const sizeBytes = await files.getSizeBytes(path);
    const reason = findSkipReason(store.getState().songs, title, sizeBytes);
    const durationSec = reason
      ? null
      : await audioOutput.readMusicDurationSec(path);
    if (durationSec === null) {
      return reason ?? 'unplayable';
    }
    if (!isImportRunning(context)) {
      return 'canceled';
    }
    const song = {
      title,
      fileName,
      durationSec,
      sizeBytes,
      shuffleKey: random(),
    };
    store.commitChanges({ songs: [...store.getState().songs, song] });
    return 'added';
  } catch (error) {
    logger.logError('music.import', error);
    return 'copyFailed';
  } finally {
    if (!findSong(store.getState().songs, fileName)) {
      await files
        .deleteFile(path)
        .catch(createErrorHandler(logger, 'music.deleteCopy'));
    }
  }
}
