import type { MkdirOptionsT } from '@dr.pogodin/react-native-fs';
// The trailing slash selects the polyfill that react-native-fs uses, not Node's module.
import { Buffer as PolyfilledBuffer } from 'buffer/';
import { getParentPath } from '../../src/platform/files/fileOperations';
import type {
  FileEncoding,
  FileSystem,
} from '../../src/platform/files/FileSystem';

/**
 * An in-memory react-native-fs. It rejects the same calls as the iOS
 * implementation, and converts text as the library's `utils.ts` does.
 */
export class FakeFileSystem implements FileSystem {
  readonly CachesDirectoryPath = '/Caches';
  readonly DocumentDirectoryPath = '/Documents';
  readonly TemporaryDirectoryPath: string;
  readonly backupExcludedPaths: string[] = [];
  private readonly base64ByPath = new Map<string, string>();
  private readonly directoryPaths = new Set<string>();

  constructor({ isAndroid } = { isAndroid: false }) {
    this.TemporaryDirectoryPath = isAndroid ? this.CachesDirectoryPath : '/tmp';
  }

  get textsByPath(): Record<string, string> {
    return Object.fromEntries(
      [...this.base64ByPath].map(([path, base64]) => [
        path,
        Buffer.from(base64, 'base64').toString(),
      ]),
    );
  }

  addFile(path: string, text: string) {
    this.directoryPaths.add(getParentPath(path));
    this.base64ByPath.set(path, Buffer.from(text).toString('base64'));
  }

  async exists(path: string) {
    return this.listTree(path).length > 0;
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
    const base64 = await this.readFile(sourcePath, 'base64');
    await this.writeFile(destinationPath, base64, 'base64');
    await this.unlink(sourcePath);
  }

  async readdir(path: string) {
    await this.assertExists(path);
    const names = this.listTree(path)
      .filter(entryPath => entryPath !== path)
      .flatMap(entryPath => entryPath.slice(path.length + 1).split('/', 1));
    return [...new Set(names)];
  }

  async readFile(path: string, encoding: FileEncoding) {
    await this.assertExists(path);
    const base64 = this.base64ByPath.get(path) ?? '';
    return encoding === 'base64'
      ? base64
      : PolyfilledBuffer.from(base64, 'base64').toString('utf8');
  }

  async stat(path: string) {
    const base64 = await this.readFile(path, 'base64');
    return { size: Buffer.byteLength(base64, 'base64') };
  }

  async unlink(path: string) {
    await this.assertExists(path);
    for (const entryPath of this.listTree(path)) {
      this.directoryPaths.delete(entryPath);
      this.base64ByPath.delete(entryPath);
    }
  }

  async writeFile(path: string, content: string, encoding: FileEncoding) {
    await this.assertExists(getParentPath(path));
    this.base64ByPath.set(
      path,
      encoding === 'base64'
        ? content
        : PolyfilledBuffer.from(content).toString('base64'),
    );
  }

  /** Returns `rootPath`, if it is an entry, and the path of every entry below it. */
  private listTree(rootPath: string): string[] {
    return [...this.directoryPaths, ...this.base64ByPath.keys()].filter(
      path => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  private async assertExists(path: string) {
    if (!(await this.exists(path))) {
      throw new Error(`ENOENT: ${path}`);
    }
  }
}
