import { FakeFileSystem } from '../../../../dev/fakes/FakeFileSystem';
import { createFileService } from '../createFileService';

const PICKED_FILE = { uri: 'content://songs/1', name: 'a.mp3', sizeBytes: 5 };
const MUSIC_PATH = '/Documents/music/track.mp3';

function createFixture() {
  const fileSystem = new FakeFileSystem();
  const share = { open: jest.fn() };
  const documentPicker = {
    types: { allFiles: '*/*', audio: 'audio/*' },
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error: Error): error is Error & { code: string } =>
      'code' in error,
    pick: jest.fn(),
    keepLocalCopy: jest.fn().mockImplementation(async () => {
      fileSystem.addFile('/Caches/copy 1/picked-file', 'audio');
      return [
        { status: 'success', localUri: 'file:///Caches/copy%201/picked-file' },
      ];
    }),
  };
  const files = createFileService({ fileSystem, documentPicker, share });
  return { files, fileSystem, documentPicker, share };
}

describe('pickFile', () => {
  it('returns a file whose provider reports no name or size', async () => {
    const { files, documentPicker } = createFixture();
    documentPicker.pick.mockResolvedValue([
      { uri: 'content://1', name: null, size: null },
    ]);

    expect(await files.pickFile('any')).toEqual({
      uri: 'content://1',
      name: null,
      sizeBytes: null,
    });
  });

  it('returns null when the user cancels', async () => {
    const { files, documentPicker } = createFixture();
    documentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.pickFile('audio')).toBeNull();
  });

  it('rejects on any other picker error', async () => {
    const { files, documentPicker } = createFixture();
    documentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(files.pickFile('audio')).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('copyPickedFile', () => {
  it('replaces an existing file', async () => {
    const { files, fileSystem } = createFixture();
    fileSystem.addFile(MUSIC_PATH, 'previous audio');

    await files.copyPickedFile(PICKED_FILE, MUSIC_PATH);

    expect(fileSystem.textsByPath).toEqual({ [MUSIC_PATH]: 'audio' });
  });

  it('excludes the music directory from iOS backups', async () => {
    const { files, fileSystem } = createFixture();

    await files.copyPickedFile(
      PICKED_FILE,
      files.getPath('music', 'track.mp3'),
    );

    expect(fileSystem.backupExcludedPaths).toEqual(['/Documents/music']);
  });

  it('rejects an error status without the name of the user’s file', async () => {
    const { files, documentPicker } = createFixture();
    documentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Cannot copy Lullaby.mp3' },
    ]);

    await expect(files.copyPickedFile(PICKED_FILE, MUSIC_PATH)).rejects.toThrow(
      /^keepLocalCopy returned status "error"$/,
    );
  });

  it('copies an empty file, which Android reports as an error', async () => {
    const { files, fileSystem, documentPicker } = createFixture();
    documentPicker.keepLocalCopy.mockResolvedValue([
      {
        status: 'error',
        copyError: 'No data was copied to the destination file',
      },
    ]);

    await files.copyPickedFile(PICKED_FILE, MUSIC_PATH);

    expect(fileSystem.textsByPath).toEqual({ [MUSIC_PATH]: '' });
  });

  it('deletes the intermediate copy when the move fails', async () => {
    const { files, fileSystem } = createFixture();
    fileSystem.moveFile = () => Promise.reject(new Error('EIO'));

    await expect(files.copyPickedFile(PICKED_FILE, MUSIC_PATH)).rejects.toThrow(
      'EIO',
    );

    expect(fileSystem.textsByPath).toEqual({});
  });
});

describe('deletion', () => {
  it('accepts a missing file', async () => {
    await expect(
      createFixture().files.deleteFile(MUSIC_PATH),
    ).resolves.toBeUndefined();
  });

  it('clears only the given directory', async () => {
    const { files, fileSystem } = createFixture();
    fileSystem.addFile(MUSIC_PATH, 'audio');
    await files.writeText(files.getPath('transfer', 'backup.json'), '{}');

    await files.clearDirectory('transfer');

    expect(fileSystem.textsByPath).toEqual({ [MUSIC_PATH]: 'audio' });
  });
});

describe('shareFile', () => {
  it.each([
    [true, 'shared'],
    [false, 'cancelled'],
  ])('reports success %p as %p', async (success, expected) => {
    const { files, share } = createFixture();
    share.open.mockResolvedValue({ success });

    expect(
      await files.shareFile('/Caches/transfer/a.pdf', 'application/pdf'),
    ).toBe(expected);
  });

  it('passes the path as an encoded file URL', async () => {
    const { files, share } = createFixture();
    share.open.mockResolvedValue({ success: true });

    await files.shareFile('/Caches/transfer/my report.pdf', 'application/pdf');

    expect(share.open).toHaveBeenCalledWith({
      url: 'file:///Caches/transfer/my%20report.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });
});
