import { DEFAULT_SOUND } from '../../src/domain/schemas/sound';
import type {
  NoiseSource,
  PlaybackRequest,
  PlaybackSource,
} from '../../src/playback/PlaybackState';
import { runAndRender } from './interactions';
import { renderApp } from './renderApp';

export const NOISE_SOURCE: NoiseSource = {
  kind: 'noise',
  sound: { ...DEFAULT_SOUND, noiseType: 'brown', ambience: 'rain' },
  presetId: null,
  masterVolume: null,
};
export const MUSIC_SOURCE: PlaybackSource = {
  kind: 'music',
  music: {
    title: 'Canción 1',
    path: '/music/track.mp3',
    centerHz: 6000,
    notchWidthOct: 1,
    volume: 0.5,
    shouldRepeat: false,
  },
};

/** Renders the app on Home, with a sound playing on a 15-minute timer. */
export async function renderMiniPlayer(request: Partial<PlaybackRequest> = {}) {
  const app = await renderApp({ scenario: 'newSubscriber' });
  await runAndRender(() =>
    app.playback.play({
      origin: 'sounds',
      source: NOISE_SOURCE,
      timerMin: 15,
      ...request,
    }),
  );
  return app;
}
