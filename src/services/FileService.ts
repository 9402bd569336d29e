/** `music` persists. `transfer` is a cache for exported and picked files. */
export type AppDirectory = 'music' | 'transfer';

export type PickerFileType = 'audio' | 'any';

/** A file outside the app. Some providers report no name or size. */
export interface PickedFile {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

export type SaveOutcome = 'saved' | 'cancelled';

/** Every `path` comes from `getPath`. Writes create its directory and replace an existing file. */
export interface FileService {
  getPath(directory: AppDirectory, fileName: string): string;
  /** Resolves to null when the user cancels. */
  pickFile(fileType: PickerFileType): Promise<PickedFile | null>;
  /** Resolves to an empty array when the user cancels. */
  pickFiles(fileType: PickerFileType): Promise<PickedFile[]>;
  /** A failed copy leaves no partial file. */
  copyPickedFile(file: PickedFile, path: string): Promise<void>;
  /** Call for every picked file, copied or not: iOS copies a file as soon as it is picked. */
  releasePickedFile(file: PickedFile): Promise<void>;
  /** Resolves to an empty array when `directory` is missing. */
  listFileNames(directory: AppDirectory): Promise<string[]>;
  getSizeBytes(path: string): Promise<number>;
  /** Rejects with `URIError` when the file is not UTF-8. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  clearDirectory(directory: AppDirectory): Promise<void>;
  /** Deletes `transfer`, and whatever an interrupted import or PDF export left elsewhere. */
  deleteTemporaryFiles(): Promise<void>;
  /**
   * Opens the share sheet. `path` must be in the `transfer` directory. There
   * is no outcome, because Android reports most completed shares as canceled.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Like `shareFile`, with an outcome: Android opens its "Save as" dialog instead. */
  saveFile(path: string, mimeType: string): Promise<SaveOutcome>;
}
