import { createPhoneFiles } from '../../../../dev/testing/createPhoneFiles';

const PDF_PATH = '/Caches/transfer/my report.pdf';
const PDF_TYPE = 'application/pdf';
const BACKUP_PATH = '/Caches/transfer/backup.json';
const BACKUP_TYPE = 'application/json';

describe('pickFile', () => {
  it('returns the name and size of the file', async () => {
    const { files, documentPicker } = createPhoneFiles('android');
    documentPicker.addDocument('a.mp3', 'audio');

    expect(await files.pickFile('any')).toMatchObject({
      name: 'a.mp3',
      sizeBytes: 5,
    });
  });

  it('returns null when the user cancels', async () => {
    const { files, documentPicker } = createPhoneFiles('android');
    documentPicker.errorCode = 'OPERATION_CANCELED';

    expect(await files.pickFile('any')).toBeNull();
  });

  it('rejects on any other picker error', async () => {
    const { files, documentPicker } = createPhoneFiles('ios');
    documentPicker.errorCode = 'NULL_PRESENTER';

    await expect(files.pickFile('any')).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('pickFiles', () => {
  it('returns every selected file', async () => {
    const { files, documentPicker } = createPhoneFiles('android');
    documentPicker.addDocument('a.mp3', 'audio');
    documentPicker.addDocument('b.mp3', 'audio');

    expect(await files.pickFiles('audio')).toMatchObject([
      { name: 'a.mp3' },
      { name: 'b.mp3' },
    ]);
  });

  it('returns no file when the user cancels', async () => {
    const { files, documentPicker } = createPhoneFiles('android');
    documentPicker.errorCode = 'OPERATION_CANCELED';

    expect(await files.pickFiles('audio')).toEqual([]);
  });
});

describe('shareFile', () => {
  it('ignores the cancellation that Android reports for a mailed file', async () => {
    const { files } = createPhoneFiles('android');

    await expect(files.shareFile(PDF_PATH, PDF_TYPE)).resolves.toBeUndefined();
  });

  it('passes the path as an encoded file URL', async () => {
    const { files, share } = createPhoneFiles('ios');
    const openShareSheet = jest.spyOn(share, 'open');

    await files.shareFile(PDF_PATH, PDF_TYPE);

    expect(openShareSheet).toHaveBeenCalledWith({
      url: 'file:///Caches/transfer/my%20report.pdf',
      type: PDF_TYPE,
      failOnCancel: false,
    });
  });
});

describe('saveFile', () => {
  it('saves the file under its own name on Android', async () => {
    const { files, documentPicker } = createPhoneFiles('android');
    await files.writeText(BACKUP_PATH, '{}');

    await files.saveFile(BACKUP_PATH, BACKUP_TYPE);

    expect(documentPicker.documents).toEqual([
      { name: 'backup.json', base64: btoa('{}') },
    ]);
  });

  it('reports a cancellation on Android', async () => {
    const { files, documentPicker } = createPhoneFiles('android');
    documentPicker.errorCode = 'OPERATION_CANCELED';

    expect(await files.saveFile(BACKUP_PATH, BACKUP_TYPE)).toBe('cancelled');
  });

  it('rejects when Android could not write the document', async () => {
    const { files, documentPicker } = createPhoneFiles('android');
    documentPicker.saveDocuments = async () => [
      { uri: 'content://1', name: null, error: 'No output stream found' },
    ];

    await expect(files.saveFile(BACKUP_PATH, BACKUP_TYPE)).rejects.toThrow(
      'saveDocuments',
    );
  });

  it('reports a cancellation on iOS', async () => {
    const { files, share } = createPhoneFiles('ios');
    share.open = async () => ({ success: false, message: '' });

    expect(await files.saveFile(BACKUP_PATH, BACKUP_TYPE)).toBe('cancelled');
  });

  it('opens the share sheet on iOS', async () => {
    const { files, share } = createPhoneFiles('ios');
    const openShareSheet = jest.spyOn(share, 'open');

    await files.saveFile(BACKUP_PATH, BACKUP_TYPE);

    expect(openShareSheet).toHaveBeenCalledTimes(1);
  });
});
