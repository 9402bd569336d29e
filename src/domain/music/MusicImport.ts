export type SkipReason =
  | 'empty'
  | 'tooLarge'
  | 'unplayable'
  | 'duplicate'
  | 'playlistFull'
  | 'copyFailed';

export interface SkippedFile {
  name: string;
  reason: SkipReason;
}

/** The progress of adding picked files to the playlist, and afterward its result. */
export interface MusicImport {
  status: 'running' | 'canceling' | 'finished';
  fileCount: number;
  addedCount: number;
  skippedFiles: readonly SkippedFile[];
}
