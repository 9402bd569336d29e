/** `music` persists. `transfer` is a cache for exported and picked files. */
export type AppDirectory = 'music' | 'transfer';

/** A file outside the app. Some providers report no name or size. */
export interface PickedFile {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

export type ShareOutcome = 'shared' | 'cancelled';

/** Every `path` comes from `getPath`. Writes create its directory and replace an existing file. */
export interface FileService {
  getPath(directory: AppDirectory, fileName: string): string;
  /** Resolves to null when the user cancels. */
  pickFile(fileType: 'audio' | 'any'): Promise<PickedFile | null>;
  copyPickedFile(file: PickedFile, path: string): Promise<void>;
  getSizeBytes(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  clearDirectory(directory: AppDirectory): Promise<void>;
  /** Opens the share sheet. `path` must be in the `transfer` directory. */
  shareFile(path: string, mimeType: string): Promise<ShareOutcome>;
}
