import type * as DocumentPicker from '@react-native-documents/picker';
import type Share from 'react-native-share';
import type {
  FileService,
  PickedFile,
  PickerFileType,
  SaveOutcome,
} from '../../services/FileService';
import { getFileName } from './fileOperations';
import { convertPathToFileUrl } from './fileUrls';

export interface DialogDependencies {
  documentPicker: Pick<
    typeof DocumentPicker,
    'isErrorWithCode' | 'keepLocalCopy' | 'saveDocuments'
  > & {
    errorCodes: { OPERATION_CANCELED: string };
    types: { allFiles: string; audio: string };
    pick(options: {
      type: string;
      allowMultiSelection: boolean;
    }): Promise<{ uri: string; name: string | null; size: number | null }[]>;
  };
  share: Pick<typeof Share, 'open'>;
  isAndroid: boolean;
}

/** The system's dialogs for picking, sharing and saving a file. */
export function createFileDialogs({
  documentPicker,
  share,
  isAndroid,
}: DialogDependencies): Pick<
  FileService,
  'pickFile' | 'pickFiles' | 'saveFile' | 'shareFile'
> {
  /** Resolves to an empty array when the user cancels. */
  async function waitForPicker<Result>(
    request: Promise<Result[]>,
  ): Promise<Result[]> {
    try {
      return await request;
    } catch (error) {
      const code = documentPicker.isErrorWithCode(error)
        ? error.code
        : 'unknown';
      if (code === documentPicker.errorCodes.OPERATION_CANCELED) {
        return [];
      }
      // The picker's messages can name the user's file, so they are left out.
      throw new Error(`The document picker failed with code ${code}`);
    }
  }

  async function openPicker(
    fileType: PickerFileType,
    { allowMultiSelection }: { allowMultiSelection: boolean },
  ): Promise<PickedFile[]> {
    const { audio, allFiles } = documentPicker.types;
    const type = fileType === 'audio' ? audio : allFiles;
    const documents = await waitForPicker(
      documentPicker.pick({ type, allowMultiSelection }),
    );
    return documents.map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: size,
    }));
  }

  async function openShareSheet(
    path: string,
    mimeType: string,
  ): Promise<SaveOutcome> {
    const { success } = await share.open({
      url: convertPathToFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'saved' : 'cancelled';
  }

  async function openSaveDialog(
    path: string,
    mimeType: string,
  ): Promise<SaveOutcome> {
    const [document] = await waitForPicker(
      documentPicker.saveDocuments({
        sourceUris: [convertPathToFileUrl(path)],
        fileName: getFileName(path),
        mimeType,
      }),
    );
    if (document?.error) {
      throw new Error('saveDocuments returned a document with an error');
    }
    return document ? 'saved' : 'cancelled';
  }

  return {
    async pickFile(fileType) {
      const [file] = await openPicker(fileType, { allowMultiSelection: false });
      return file ?? null;
    },
    pickFiles: fileType => openPicker(fileType, { allowMultiSelection: true }),
    async shareFile(path, mimeType) {
      await openShareSheet(path, mimeType);
    },
    // On Android, the sheet's result is that of the receiving activity, which most apps never set.
    saveFile: isAndroid ? openSaveDialog : openShareSheet,
  };
}
