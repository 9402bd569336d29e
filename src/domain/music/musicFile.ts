const MAX_FILE_SIZE_BYTES = 1_000_000_000;
const FILE_EXTENSION = /\.[a-z\d]{1,5}$/i;

export type MusicFileError = 'empty' | 'tooLarge' | 'unplayable';

export function findMusicSizeError(sizeBytes: number): MusicFileError | null {
  if (sizeBytes === 0) {
    return 'empty';
  }
  return sizeBytes > MAX_FILE_SIZE_BYTES ? 'tooLarge' : null;
}

/** Splits a file name. The extension has its dot and is lower case, since it selects the decoder. */
export function splitMusicFileName(fileName: string): {
  title: string;
  extension: string;
} {
  const trimmedName = fileName.trim();
  const [extension = ''] = FILE_EXTENSION.exec(trimmedName) ?? [];
  return {
    title: trimmedName.replace(FILE_EXTENSION, ''),
    extension: extension.toLowerCase(),
  };
}
