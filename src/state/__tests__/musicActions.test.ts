import { createTestContext } from '../../../dev/testing/createTestContext';
import { expectLoggedErrors } from '../../../dev/testing/loggedErrors';
import { importMusicFile } from '../musicActions';

async function createContextWithMusic() {
  const context = createTestContext({ scenario: 'newSubscriber' });
  context.services.files.nextPickedFile = {
    name: 'Canción 1.MP3',
    text: 'first song',
  };
  await importMusicFile(context);
  return context;
}

describe('importMusicFile', () => {
  it('keeps the title and copies the file to an ASCII name with a lower-case extension', async () => {
    const { store } = await createContextWithMusic();

    expect(store.getState().songs[0]).toEqual({
      title: 'Canción 1',
      fileName: expect.stringMatching(/^[a-z\d-]+\.mp3$/),
      durationSec: 180,
      sizeBytes: 10,
    });
  });

  it('deletes the copy of the previous file', async () => {
    const context = await createContextWithMusic();
    context.services.files.nextPickedFile = {
      name: 'b.wav',
      text: 'second song',
    };

    await importMusicFile(context);

    expect([...context.services.files.textsByPath.values()]).toEqual([
      'second song',
    ]);
  });

  it('reports the import when the previous copy cannot be deleted', async () => {
    expectLoggedErrors('music.deleteCopy');
    const context = await createContextWithMusic();
    context.services.files.deleteFile = () => Promise.reject(new Error('EIO'));

    expect(await importMusicFile(context)).toMatchObject({
      status: 'imported',
    });
  });

  it('changes nothing when the picker is canceled', async () => {
    const context = await createContextWithMusic();
    const previousData = context.store.getState();
    context.services.files.nextPickedFile = null;

    await importMusicFile(context);

    expect(context.store.getState()).toBe(previousData);
  });

  it.each([
    [{ text: '' }, 'empty'],
    [{ text: '', sizeBytes: null }, 'empty'],
    [{ text: 'data', sizeBytes: 1_000_000_001 }, 'tooLarge'],
    [{ text: 'not audio' }, 'unplayable'],
  ])('reports the file %j as %s', async (file, error) => {
    const context = createTestContext();
    context.services.audioOutput.musicDurationSec = null;
    context.services.files.nextPickedFile = { name: 'song.mp3', ...file };

    expect(await importMusicFile(context)).toEqual({ status: 'failed', error });
  });

  it('reports a copy to a full disk as saveFailed', async () => {
    expectLoggedErrors('music.import');
    const context = await createContextWithMusic();
    context.services.files.isFull = true;

    expect(await importMusicFile(context)).toEqual({
      status: 'failed',
      error: 'saveFailed',
    });
  });

  it('keeps only the previous file when the new one is unplayable', async () => {
    const context = await createContextWithMusic();
    context.services.audioOutput.musicDurationSec = null;
    context.services.files.nextPickedFile = {
      name: 'notes.txt',
      text: 'not audio',
    };

    await importMusicFile(context);

    expect([...context.services.files.textsByPath.values()]).toEqual([
      'first song',
    ]);
  });
});
