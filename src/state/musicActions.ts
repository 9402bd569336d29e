import {
  findMusicSizeError,
  type MusicFileError,
  splitMusicFileName,
} from '../domain/music/musicFile';
import type { Song } from '../domain/schemas/song';
import type { PickedFile } from '../services/FileService';
import { createErrorHandler } from '../services/Logger';
import { createId } from '../utils/random';
import type { StateContext } from './StateContext';

export type MusicImportError = MusicFileError | 'saveFailed';

export type MusicImportResult =
  | { status: 'imported'; musicFile: Song }
  | { status: 'cancelled' }
  | { status: 'failed'; error: MusicImportError };

/** Lets the user pick a file and makes it the current one. Any other outcome changes nothing. */
export async function importMusicFile(
  context: StateContext,
): Promise<MusicImportResult> {
  let pickedFile: PickedFile | null;
  try {
    pickedFile = await context.services.files.pickFile('audio');
  } catch (error) {
    context.services.logger.logError('music.import', error);
    return { status: 'failed', error: 'unplayable' };
  }
  if (!pickedFile) {
    return { status: 'cancelled' };
  }
  const { sizeBytes } = pickedFile;
  const sizeError = sizeBytes === null ? null : findMusicSizeError(sizeBytes);
  if (sizeError) {
    return { status: 'failed', error: sizeError };
  }
  try {
    return await replaceMusicFile(context, pickedFile);
  } catch (error) {
    context.services.logger.logError('music.import', error);
    return { status: 'failed', error: 'saveFailed' };
  }
}

/** Rejects when the copy or its record cannot be written. */
async function replaceMusicFile(
  { store, services, i18n }: StateContext,
  pickedFile: PickedFile,
): Promise<MusicImportResult> {
  const { audioOutput, clock, files, logger, random } = services;
  const { title, extension } = splitMusicFileName(pickedFile.name ?? '');
  // The decoder opens neither content URIs nor percent-encoded paths.
  const fileName = createId(clock.getNow(), random) + extension;
  const path = files.getPath('music', fileName);
  const previousFileName = store.getState().songs[0]?.fileName;

  try {
    await files.copyPickedFile(pickedFile, path);
    const sizeBytes = await files.getSizeBytes(path);
    const sizeError = findMusicSizeError(sizeBytes);
    const durationSec = sizeError
      ? null
      : await audioOutput.readMusicDurationSec(path);
    if (durationSec === null) {
      return { status: 'failed', error: sizeError ?? 'unplayable' };
    }
    const musicFile = {
      title: title || i18n.t('music.untitled'),
      fileName,
      durationSec,
      sizeBytes,
    };
    store.commitChanges({ songs: [musicFile] });
    return { status: 'imported', musicFile };
  } finally {
    const isImported = store.getState().songs[0]?.fileName === fileName;
    const unusedFileName = isImported ? previousFileName : fileName;
    if (unusedFileName) {
      await files
        .deleteFile(files.getPath('music', unusedFileName))
        .catch(createErrorHandler(logger, 'music.deleteCopy'));
    }
  }
}
