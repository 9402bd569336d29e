import type {
  AppDirectory,
  FileService,
  PickedFile,
  PickerFileType,
  SaveOutcome,
} from '../../src/services/FileService';

/** Keeps files in the browser's Cache Storage, one cache per directory. */
export class BrowserFileService implements FileService {
  getPath(directory: AppDirectory, fileName: string) {
    return `/${directory}/${fileName}`;
  }

  async pickFile(fileType: PickerFileType) {
    const [file] = await openFileChooser(fileType, { multiple: false });
    return file ?? null;
  }

  pickFiles(fileType: PickerFileType) {
    return openFileChooser(fileType, { multiple: true });
  }

  async copyPickedFile(file: PickedFile, path: string) {
    const cache = await openCache(path);
    await cache.put(path, await fetch(file.uri));
  }

  async releasePickedFile(file: PickedFile) {
    URL.revokeObjectURL(file.uri);
  }

  async listFileNames(directory: AppDirectory) {
    const cache = await caches.open(directory);
    const requests = await cache.keys();
    return requests.map(({ url }) => splitPath(new URL(url).pathname).fileName);
  }

  async getSizeBytes(path: string) {
    return (await readBlob(path)).size;
  }

  async readText(path: string) {
    return (await readBlob(path)).text();
  }

  async writeText(path: string, text: string) {
    const cache = await openCache(path);
    await cache.put(path, new Response(text));
  }

  async deleteFile(path: string) {
    const cache = await openCache(path);
    await cache.delete(path);
  }

  async clearDirectory(directory: AppDirectory) {
    await caches.delete(directory);
  }

  deleteTemporaryFiles() {
    return this.clearDirectory('transfer');
  }

  async saveFile(path: string): Promise<SaveOutcome> {
    await this.shareFile(path);
    return 'saved';
  }

  /** Downloads the file. */
  async shareFile(path: string) {
    const link = document.createElement('a');
    link.href = await this.getFileUrl(path);
    link.download = splitPath(path).fileName;
    link.click();
  }

  async getFileUrl(path: string) {
    return URL.createObjectURL(await readBlob(path));
  }
}

function openFileChooser(
  fileType: PickerFileType,
  { multiple }: { multiple: boolean },
): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = multiple;
    input.accept = fileType === 'audio' ? 'audio/*' : '';
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        })),
      );
    input.click();
  });
}

function splitPath(path: string) {
  const [, directory = '', fileName = ''] = path.split('/');
  return { directory, fileName };
}

function openCache(path: string): Promise<Cache> {
  return caches.open(splitPath(path).directory);
}

async function readBlob(path: string): Promise<Blob> {
  const response = await caches.match(path);
  if (!response) {
    throw new Error(`No file at path "${path}"`);
  }
  return response.blob();
}
