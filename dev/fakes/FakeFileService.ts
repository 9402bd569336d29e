import { getFileName } from '../../src/platform/files/fileOperations';
import type {
  AppDirectory,
  FileService,
  PickedFile,
  SaveOutcome,
} from '../../src/services/FileService';

interface ExternalFile {
  name: string | null;
  text: string;
  /** The size that the picker reports. Defaults to the length of `text`. */
  sizeBytes?: number | null;
}

interface SharedFile {
  path: string;
  name: string;
  mimeType: string;
  text: string;
}

export class FakeFileService implements FileService {
  /** What `pickFile` returns. Null means that the user cancels. */
  nextPickedFile: ExternalFile | null = null;
  /** What `pickFiles` returns. An empty array means that the user cancels. */
  nextPickedFiles: ExternalFile[] = [];
  saveOutcome: SaveOutcome = 'saved';
  /** Makes writes and copies reject, as on a full disk. */
  isFull = false;
  /** Every file that was shared or saved, oldest first. */
  readonly sharedFiles: SharedFile[] = [];
  readonly textsByPath = new Map<string, string>();
  /** The picked files that have not been released. */
  readonly pickedTextsByUri = new Map<string, string>();
  private pickedFileCount = 0;

  getPath(directory: AppDirectory, fileName: string) {
    return `/${directory}/${fileName}`;
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.nextPickedFile && this.addPickedFile(this.nextPickedFile);
  }

  async pickFiles() {
    return this.nextPickedFiles.map(file => this.addPickedFile(file));
  }

  async copyPickedFile(file: PickedFile, path: string) {
    await this.writeText(path, getText(this.pickedTextsByUri, file.uri));
  }

  async releasePickedFile(file: PickedFile) {
    this.pickedTextsByUri.delete(file.uri);
  }

  async listFileNames(directory: AppDirectory) {
    return this.listPaths(directory).map(getFileName);
  }

  async getSizeBytes(path: string) {
    return getText(this.textsByPath, path).length;
  }

  async readText(path: string) {
    return getText(this.textsByPath, path);
  }

  async writeText(path: string, text: string) {
    if (this.isFull) {
      throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    }
    this.textsByPath.set(path, text);
  }

  async deleteFile(path: string) {
    this.textsByPath.delete(path);
  }

  async clearDirectory(directory: AppDirectory) {
    this.listPaths(directory).forEach(path => this.textsByPath.delete(path));
  }

  deleteTemporaryFiles() {
    return this.clearDirectory('transfer');
  }

  async shareFile(path: string, mimeType: string) {
    const text = getText(this.textsByPath, path);
    this.sharedFiles.push({ path, name: getFileName(path), mimeType, text });
  }

  async saveFile(path: string, mimeType: string) {
    await this.shareFile(path, mimeType);
    return this.saveOutcome;
  }

  private addPickedFile({
    name,
    text,
    sizeBytes = text.length,
  }: ExternalFile): PickedFile {
    const uri = `content://picker/${this.pickedFileCount++}`;
    this.pickedTextsByUri.set(uri, text);
    return { uri, name, sizeBytes };
  }

  private listPaths(directory: AppDirectory): string[] {
    return [...this.textsByPath.keys()].filter(path =>
      path.startsWith(this.getPath(directory, '')),
    );
  }
}

function getText(texts: Map<string, string>, path: string): string {
  const text = texts.get(path);
  if (text === undefined) {
    throw new Error(`ENOENT: no such file, open '${path}'`);
  }
  return text;
}
