import {
  createPhoneFiles,
  type PlatformName,
  PLATFORMS,
} from '../../../../dev/testing/createPhoneFiles';

const MUSIC_PATH = '/Documents/music/track.mp3';
const TEXT_PATH = '/Caches/transfer/backup.json';
const MULTILINGUAL_TEXT = '100% é طنين 耳鳴り ਟਿਨੀਟਸ \u{1F319} %u0041';

async function pickSong(
  platformName: PlatformName,
  content: string | Uint8Array = 'audio',
) {
  const phone = createPhoneFiles(platformName);
  phone.documentPicker.addDocument('My lullaby.mp3', content);
  const song = await phone.files.pickFile('audio');
  if (song === null) {
    throw new Error('pickFile returned null');
  }
  return { ...phone, song };
}

describe.each(PLATFORMS)('a picked file on %s', platformName => {
  it('replaces an existing file, and leaves no other copy', async () => {
    const { files, fileSystem, song } = await pickSong(platformName);
    fileSystem.addFile(MUSIC_PATH, 'previous audio');

    await files.copyPickedFile(song, MUSIC_PATH);

    expect(fileSystem.textsByPath).toEqual({ [MUSIC_PATH]: 'audio' });
  });

  it('can be empty', async () => {
    const { files, fileSystem, song } = await pickSong(platformName, '');

    await files.copyPickedFile(song, MUSIC_PATH);

    expect(fileSystem.textsByPath).toEqual({ [MUSIC_PATH]: '' });
  });

  it('leaves no copy when it is released unused', async () => {
    const { files, fileSystem, song } = await pickSong(platformName);

    await files.releasePickedFile(song);

    expect(fileSystem.textsByPath).toEqual({});
  });

  it('leaves no copy when the move fails', async () => {
    const { files, fileSystem, song } = await pickSong(platformName);
    const moveFile = fileSystem.moveFile.bind(fileSystem);
    fileSystem.moveFile = (sourcePath, path) =>
      path === MUSIC_PATH
        ? Promise.reject(new Error('EIO'))
        : moveFile(sourcePath, path);

    await expect(files.copyPickedFile(song, MUSIC_PATH)).rejects.toThrow('EIO');

    expect(fileSystem.textsByPath).toEqual({});
  });
});

describe('copyPickedFile', () => {
  it('excludes the music directory from iOS backups', async () => {
    const { files, fileSystem, song } = await pickSong('ios');

    await files.copyPickedFile(song, files.getPath('music', 'track.mp3'));

    expect(fileSystem.backupExcludedPaths).toEqual(['/Documents/music']);
  });

  it('rejects without the name of the user’s file', async () => {
    const { files, documentPicker, song } = await pickSong('android');
    documentPicker.documents = [];

    await expect(files.copyPickedFile(song, MUSIC_PATH)).rejects.toThrow(
      /^keepLocalCopy returned status "error"$/,
    );
  });

  it('deletes the partial copy that filled the disk', async () => {
    const { files, fileSystem, documentPicker, song } =
      await pickSong('android');
    documentPicker.isDiskFull = true;

    await expect(files.copyPickedFile(song, MUSIC_PATH)).rejects.toThrow();

    expect(fileSystem.textsByPath).toEqual({});
  });

  it('survives a cleanup that starts during the copy', async () => {
    const { files, fileSystem, song } = await pickSong('ios');

    await Promise.all([
      files.copyPickedFile(song, MUSIC_PATH),
      files.deleteTemporaryFiles(),
    ]);

    expect(fileSystem.textsByPath).toEqual({ [MUSIC_PATH]: 'audio' });
  });
});

it('never deletes the user’s own file on release', async () => {
  const { files, fileSystem } = createPhoneFiles('android');
  fileSystem.addFile('/sdcard/a.mp3', 'audio');

  await files.releasePickedFile({
    uri: 'file:///sdcard/a.mp3',
    name: null,
    sizeBytes: null,
  });

  expect(fileSystem.textsByPath).toEqual({ '/sdcard/a.mp3': 'audio' });
});

it('rejects a failed release without the name of the user’s file', async () => {
  const { files, fileSystem, song } = await pickSong('ios');
  fileSystem.unlink = path =>
    Promise.reject(Object.assign(new Error(path), { code: 'EBUSY' }));

  await expect(files.releasePickedFile(song)).rejects.toThrow(
    /^unlink failed with code EBUSY$/,
  );
});

describe('text', () => {
  it('is written as UTF-8', async () => {
    const { files, fileSystem } = createPhoneFiles('ios');

    await files.writeText(TEXT_PATH, MULTILINGUAL_TEXT);

    expect(fileSystem.textsByPath[TEXT_PATH]).toBe(MULTILINGUAL_TEXT);
  });

  it('is read as UTF-8', async () => {
    const { files, fileSystem } = createPhoneFiles('ios');
    fileSystem.addFile(TEXT_PATH, MULTILINGUAL_TEXT);

    expect(await files.readText(TEXT_PATH)).toBe(MULTILINGUAL_TEXT);
  });

  it('is rejected in another encoding', async () => {
    const { files, song } = await pickSong('ios', Buffer.from('é', 'latin1'));
    await files.copyPickedFile(song, TEXT_PATH);

    await expect(files.readText(TEXT_PATH)).rejects.toThrow(URIError);
  });
});

describe('directories', () => {
  it('lists the files of one directory', async () => {
    const { files, fileSystem } = createPhoneFiles('ios');
    fileSystem.addFile(MUSIC_PATH, 'audio');
    fileSystem.addFile(TEXT_PATH, '{}');

    expect(await files.listFileNames('music')).toEqual(['track.mp3']);
  });

  it('lists a missing directory as empty', async () => {
    const { files } = createPhoneFiles('ios');

    expect(await files.listFileNames('music')).toEqual([]);
  });

  it('accepts the deletion of a missing file', async () => {
    const { files } = createPhoneFiles('ios');

    await expect(files.deleteFile(MUSIC_PATH)).resolves.toBeUndefined();
  });

  it('clears only the given directory', async () => {
    const { files, fileSystem } = createPhoneFiles('ios');
    fileSystem.addFile(MUSIC_PATH, 'audio');
    fileSystem.addFile(TEXT_PATH, '{}');

    await files.clearDirectory('music');

    expect(fileSystem.textsByPath).toEqual({ [TEXT_PATH]: '{}' });
  });
});

describe.each(PLATFORMS)('deleteTemporaryFiles on %s', platformName => {
  it('deletes the copies of an import that was killed', async () => {
    const { files, fileSystem, documentPicker, song } =
      await pickSong(platformName);
    await documentPicker.keepLocalCopy({
      files: [{ uri: song.uri, fileName: 'picked-file' }],
      destination: 'cachesDirectory',
    });
    await files.pickFiles('audio');

    await files.deleteTemporaryFiles();

    expect(fileSystem.textsByPath).toEqual({});
  });

  it('keeps music and the files of other libraries', async () => {
    const { files, fileSystem } = createPhoneFiles(platformName);
    fileSystem.addFile(MUSIC_PATH, 'audio');
    fileSystem.addFile(TEXT_PATH, '{}');
    fileSystem.addFile('/Caches/image_cache/1.cnt', 'image');

    await files.deleteTemporaryFiles();

    expect(Object.keys(fileSystem.textsByPath)).toEqual([
      MUSIC_PATH,
      '/Caches/image_cache/1.cnt',
    ]);
  });
});
