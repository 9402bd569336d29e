import { createSong } from '../../../dev/audio/playlistFixtures';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { expectLoggedErrors } from '../../../dev/testing/loggedErrors';
import { MAX_SONG_COUNT } from '../../domain/music/playlist';
import { createRange } from '../../utils/math';
import { deleteAllData } from '../dataActions';
import { cancelMusicImport, importMusic } from '../musicImportActions';

function createFixture(...names: string[]) {
  const context = createTestContext({ scenario: 'newSubscriber' });
  const { audioOutput, files } = context.services;
  files.nextPickedFiles = names.map(name => ({
    name,
    text: `data of ${name}`,
  }));
  return {
    ...context,
    files,
    listTitles: () => context.store.getState().songs.map(({ title }) => title),
    listCopies: () => [...files.textsByPath.values()],
    /** Runs `action` after the second file was copied, and before it is added. */
    interceptSecondFile(action: () => unknown) {
      jest
        .spyOn(audioOutput, 'readMusicDurationSec')
        .mockResolvedValueOnce(180)
        .mockImplementationOnce(async () => {
          await action();
          return 180;
        });
    },
  };
}

describe('importMusic', () => {
  it('keeps the title and copies the file to an ASCII name with a lower-case extension', async () => {
    const fixture = createFixture('Canción 1.MP3');
    await importMusic(fixture);

    expect(fixture.store.getState().songs).toMatchObject([
      {
        title: 'Canción 1',
        fileName: expect.stringMatching(/^[a-z\d-]+\.mp3$/),
        durationSec: 180,
        sizeBytes: 21,
      },
    ]);
  });

  it('adds files in natural name order', async () => {
    const fixture = createFixture('10.mp3', 'b.mp3', '2.mp3', 'A.mp3');
    await importMusic(fixture);

    expect(fixture.listTitles()).toEqual(['2', '10', 'A', 'b']);
  });

  it('has no result when the picker is closed', async () => {
    expect(await importMusic(createFixture())).toBeNull();
  });

  it.each([
    [{ text: '' }, 'empty'],
    [{ text: '', sizeBytes: null }, 'empty'],
    [{ text: 'data', sizeBytes: 1_000_000_001 }, 'tooLarge'],
    [{ text: 'not audio' }, 'unplayable'],
    [{ text: 'data of a.mp3' }, 'duplicate'],
    [{ text: 'data of a.mp3', sizeBytes: null }, 'duplicate'],
  ])('skips the file %j as %s, leaving no copy', async (file, reason) => {
    const fixture = createFixture('a.mp3');
    await importMusic(fixture);
    fixture.services.audioOutput.musicDurationSec = null;
    fixture.files.nextPickedFiles = [{ name: 'a.mp3', ...file }];

    expect(await importMusic(fixture)).toMatchObject({
      skippedFiles: [{ name: 'a.mp3', reason }],
    });
    expect(fixture.listCopies()).toEqual(['data of a.mp3']);
  });

  it('adds another file of the same name', async () => {
    const fixture = createFixture('Track 1.mp3');
    fixture.files.nextPickedFiles.push({ name: 'Track 1.mp3', text: 'other' });

    expect(await importMusic(fixture)).toMatchObject({ addedCount: 2 });
  });

  it('skips the files beyond the limit', async () => {
    const fixture = createFixture('a.mp3', 'b.mp3');
    fixture.store.commitChanges({
      songs: createRange(MAX_SONG_COUNT - 1).map(index =>
        createSong(String(index)),
      ),
    });

    expect(await importMusic(fixture)).toMatchObject({
      addedCount: 1,
      skippedFiles: [{ name: 'b.mp3', reason: 'playlistFull' }],
    });
  });
});

describe('during an import', () => {
  it('Cancel keeps only the songs that were added', async () => {
    const fixture = createFixture('a.mp3', 'b.mp3', 'c.mp3');
    fixture.interceptSecondFile(() => cancelMusicImport(fixture));
    await importMusic(fixture);

    expect(fixture.listTitles()).toEqual(['a']);
    expect(fixture.listCopies()).toEqual(['data of a.mp3']);
  });

  it('Cancel releases the files that were not reached', async () => {
    const fixture = createFixture('a.mp3', 'b.mp3', 'c.mp3');
    fixture.interceptSecondFile(() => cancelMusicImport(fixture));
    await importMusic(fixture);

    expect(fixture.files.pickedTextsByUri.size).toBe(0);
  });

  it('a full disk keeps only the songs that were added', async () => {
    expectLoggedErrors('music.import', 'storage.write');
    const fixture = createFixture('a.mp3', 'b.mp3', 'c.mp3');
    fixture.interceptSecondFile(() => {
      fixture.files.isFull = true;
      fixture.services.keyValueStores[0].isFull = true;
    });

    expect(await importMusic(fixture)).toMatchObject({
      addedCount: 1,
      skippedFiles: [{ reason: 'copyFailed' }, { reason: 'copyFailed' }],
    });
    expect(fixture.listCopies()).toEqual(['data of a.mp3']);
  });

  it('deleting all data leaves no song and no copy', async () => {
    const fixture = createFixture('a.mp3', 'b.mp3', 'c.mp3');
    fixture.interceptSecondFile(() => deleteAllData(fixture));
    await importMusic(fixture);

    expect([...fixture.listTitles(), ...fixture.listCopies()]).toEqual([]);
  });
});
