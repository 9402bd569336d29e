import { createSong } from '../../../dev/audio/playlistFixtures';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { deleteSongs, moveSong, reconcileMusicFiles } from '../musicActions';

function createContext(songs = ['A', 'B', 'C'].map(createSong)) {
  const context = createTestContext({ data: { songs } });
  for (const { fileName, title } of songs) {
    context.services.files.textsByPath.set(`/music/${fileName}`, title);
  }
  return {
    ...context,
    listCopies: () => [...context.services.files.textsByPath.values()],
  };
}

it.each([
  [0, 2, ['B', 'C', 'A']],
  [2, 1, ['A', 'C', 'B']],
])(
  'moveSong from index %i to %i gives %j',
  (fromIndex, toIndex, expectedTitles) => {
    const context = createContext();
    moveSong(context, fromIndex, toIndex);

    expect(context.store.getState().songs.map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  },
);

it('deleteSongs deletes their copies', async () => {
  const context = createContext();
  await deleteSongs(context, [createSong('B')]);

  expect(context.listCopies()).toEqual(['A', 'C']);
});

describe('reconcileMusicFiles', () => {
  it('deletes the copy of an import that was killed', async () => {
    const context = createContext();
    context.services.files.textsByPath.set('/music/stray.mp3', 'stray');
    await reconcileMusicFiles(context);

    expect(context.listCopies()).toEqual(['A', 'B', 'C']);
  });

  it('measures a song from format 1', async () => {
    const context = createContext([{ ...createSong('Old'), sizeBytes: null }]);
    await reconcileMusicFiles(context);

    expect(context.store.getState().songs[0]?.sizeBytes).toBe(3);
  });
});
