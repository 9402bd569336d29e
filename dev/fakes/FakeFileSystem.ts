import type { MkdirOptionsT } from '@dr.pogodin/react-native-fs';
import { getParentPath } from '../../src/platform/files/fileOperations';
import type { FileSystem } from '../../src/platform/files/FileSystem';

/** An in-memory react-native-fs that rejects the same calls as its iOS implementation. */
export class FakeFileSystem implements FileSystem {
  readonly CachesDirectoryPath = '/Caches';
  readonly DocumentDirectoryPath = '/Documents';
  readonly backupExcludedPaths: string[] = [];
  readonly textsByPath: Record<string, string> = {};
  private readonly directoryPaths = new Set<string>();

  addFile(path: string, text: string) {
    this.directoryPaths.add(getParentPath(path));
    this.textsByPath[path] = text;
  }

  async exists(path: string) {
    return path in this.textsByPath || this.directoryPaths.has(path);
  }

  async mkdir(path: string, options?: MkdirOptionsT) {
    this.directoryPaths.add(path);
    if (options?.NSURLIsExcludedFromBackupKey) {
      this.backupExcludedPaths.push(path);
    }
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    if (await this.exists(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    await this.writeFile(destinationPath, await this.readFile(sourcePath));
    await this.unlink(sourcePath);
  }

  async readFile(path: string) {
    await this.assertExists(path);
    return this.textsByPath[path] ?? '';
  }

  async stat(path: string) {
    return { size: Buffer.byteLength(await this.readFile(path)) };
  }

  async unlink(path: string) {
    await this.assertExists(path);
    this.directoryPaths.delete(path);
    Object.keys(this.textsByPath)
      .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
      .forEach(filePath => delete this.textsByPath[filePath]);
  }

  async writeFile(path: string, text: string) {
    await this.assertExists(getParentPath(path));
    this.textsByPath[path] = text;
  }

  private async assertExists(path: string) {
    if (!(await this.exists(path))) {
      throw new Error(`ENOENT: ${path}`);
    }
  }
}
