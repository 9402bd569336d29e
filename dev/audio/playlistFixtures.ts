import type { Settings } from '../../src/domain/schemas/settings';
import type { Song } from '../../src/domain/schemas/song';
import { playMusic, startMusicSync } from '../../src/playback/musicPlayback';
import { getActiveMusic } from '../../src/playback/musicSelectors';
import { updateSettings } from '../../src/state/settingsActions';
import { createPlaybackFixture } from './playbackFixtures';

/** The duration of every file on the fake output. */
export const SONG_SEC = 180;

export function createSong(title: string): Song {
  return {
    title,
    fileName: `${title}.mp3`,
    durationSec: SONG_SEC,
    sizeBytes: 4_000_000,
  };
}

/** Creates a stopped playback with the songs A, B and C. */
export function createPlaylistFixture(
  settings: Partial<Settings> = {},
  titles = ['A', 'B', 'C'],
) {
  const fixture = createPlaybackFixture({ songs: titles.map(createSong) });
  updateSettings(fixture, settings);
  startMusicSync(fixture);
  return {
    ...fixture,
    getTitle: () => getActiveMusic(fixture.getState())?.title,
    /** Changes what the decoder finds in a song's file. Null makes it unplayable. */
    setFileDuration(title: string, durationSec: number | null) {
      const path = fixture.files.getPath('music', createSong(title).fileName);
      fixture.audioOutput.musicDurationsByPath.set(path, durationSec);
    },
  };
}

/** Creates a fixture whose first song has played for a second. */
export async function startPlaylist(
  ...args: Parameters<typeof createPlaylistFixture>
) {
  const fixture = createPlaylistFixture(...args);
  playMusic(fixture);
  await fixture.audioOutput.advanceTime(1);
  return fixture;
}
