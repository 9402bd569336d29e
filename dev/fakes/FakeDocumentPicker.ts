import { randomUUID } from 'node:crypto';
import type {
  KeepLocalCopyOptions,
  KeepLocalCopyResponse,
  SaveDocumentsOptions,
  SaveDocumentsResponse,
} from '@react-native-documents/picker';
import type { DialogDependencies } from '../../src/platform/files/createFileDialogs';
import {
  convertFileUrlToPath,
  convertPathToFileUrl,
} from '../../src/platform/files/fileUrls';
import type { FakeFileSystem } from './FakeFileSystem';

const IOS_INBOX_PATH = '/tmp/app.sotto-Inbox';

type DocumentPicker = DialogDependencies['documentPicker'];

interface ExternalDocument {
  name: string;
  base64: string;
}

/** A @react-native-documents/picker that creates the same files as its native code. */
export class FakeDocumentPicker implements DocumentPicker {
  readonly types = { allFiles: '*/*', audio: 'audio/*' };
  readonly errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
  /** The user's files. `pick` selects from them, and `saveDocuments` adds to them. */
  documents: ExternalDocument[] = [];
  /** Makes `pick` and `saveDocuments` reject with this code. */
  errorCode: string | null = null;
  /** Makes Android's `keepLocalCopy` fail after it has created its file. */
  isDiskFull = false;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly platform: { isAndroid: boolean },
  ) {}

  addDocument(name: string, content: string | Uint8Array) {
    const base64 = Buffer.from(content).toString('base64');
    this.documents.push({ name, base64 });
  }

  isErrorWithCode(error: Error): error is Error & { code: string } {
    return 'code' in error;
  }

  async pick({ allowMultiSelection }: { allowMultiSelection: boolean }) {
    this.throwConfiguredError();
    const selection = allowMultiSelection
      ? this.documents
      : this.documents.slice(0, 1);
    return Promise.all(
      selection.map(async document => ({
        uri: this.platform.isAndroid
          ? getContentUri(document.name)
          : await this.copyToInbox(document),
        name: document.name,
        size: Buffer.byteLength(document.base64, 'base64'),
      })),
    );
  }

  async keepLocalCopy({
    files: [{ uri: sourceUri, fileName }],
  }: KeepLocalCopyOptions): Promise<KeepLocalCopyResponse> {
    const directoryPath = `/Caches/${randomUUID()}`;
    const path = `${directoryPath}/${fileName}`;
    await this.fileSystem.mkdir(directoryPath);
    try {
      await (this.platform.isAndroid
        ? this.copyContent(sourceUri, path)
        : this.fileSystem.moveFile(convertFileUrlToPath(sourceUri), path));
    } catch (error) {
      const copyError = (error as Error).message;
      return [{ status: 'error', sourceUri, copyError }];
    }
    const localUri = convertPathToFileUrl(path);
    return [{ status: 'success', sourceUri, localUri }];
  }

  async saveDocuments({
    sourceUris: [sourceUri = ''],
    fileName: name = '',
  }: SaveDocumentsOptions): Promise<[SaveDocumentsResponse]> {
    this.throwConfiguredError();
    const path = convertFileUrlToPath(sourceUri);
    const base64 = await this.fileSystem.readFile(path, 'base64');
    this.documents.push({ name, base64 });
    return [{ uri: getContentUri(name), name, error: null }];
  }

  private async copyToInbox({ name, base64 }: ExternalDocument) {
    const path = `${IOS_INBOX_PATH}/${name}`;
    await this.fileSystem.mkdir(IOS_INBOX_PATH);
    await this.fileSystem.writeFile(path, base64, 'base64');
    return convertPathToFileUrl(path);
  }

  private async copyContent(uri: string, path: string) {
    const document = this.documents.find(
      ({ name }) => getContentUri(name) === uri,
    );
    if (!document) {
      throw new Error(`No content provider: ${uri}`);
    }
    await this.fileSystem.writeFile(path, document.base64, 'base64');
    if (this.isDiskFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    if (document.base64 === '') {
      throw new Error('No data was copied to the destination file');
    }
  }

  private throwConfiguredError() {
    if (this.errorCode !== null) {
      throw Object.assign(new Error('The picker failed'), {
        code: this.errorCode,
      });
    }
  }
}

function getContentUri(name: string): string {
  return `content://documents/${name}`;
}
