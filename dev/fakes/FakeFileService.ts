import type {
  AppDirectory,
  FileService,
  PickedFile,
  ShareOutcome,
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
  /** What the picker returns. Null means that the user cancels it. */
  nextPickedFile: ExternalFile | null = null;
  shareOutcome: ShareOutcome = 'shared';
  /** Makes writes and copies reject, as on a full disk. */
  isFull = false;
  /** Every file that reached the share sheet, oldest first. */
  readonly sharedFiles: SharedFile[] = [];
  readonly textsByPath = new Map<string, string>();
  private readonly pickedTextsByUri = new Map<string, string>();

  getPath(directory: AppDirectory, fileName: string) {
    return `/${directory}/${fileName}`;
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.nextPickedFile === null) {
      return null;
    }
    const { name, text, sizeBytes = text.length } = this.nextPickedFile;
    const uri = `content://picker/${this.pickedTextsByUri.size}`;
    this.pickedTextsByUri.set(uri, text);
    return { uri, name, sizeBytes };
  }

  async copyPickedFile(file: PickedFile, path: string) {
    await this.writeText(path, getText(this.pickedTextsByUri, file.uri));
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
    [...this.textsByPath.keys()]
      .filter(path => path.startsWith(this.getPath(directory, '')))
      .forEach(path => this.textsByPath.delete(path));
  }

  async shareFile(path: string, mimeType: string) {
    const name = path.slice(path.lastIndexOf('/') + 1);
    const text = getText(this.textsByPath, path);
    this.sharedFiles.push({ path, name, mimeType, text });
    return this.shareOutcome;
  }
}

function getText(texts: Map<string, string>, path: string): string {
  const text = texts.get(path);
  if (text === undefined) {
    throw new Error(`ENOENT: no such file, open '${path}'`);
  }
  return text;
}
