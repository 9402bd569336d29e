import type {
  AudioOutput,
  AudioOutputContext,
} from '../../services/AudioOutput';
import type { Logger } from '../../services/Logger';
import type { AudioLibrary } from './AudioLibrary';
import { openMusicStream } from './openMusicStream';

type Library = Pick<
  AudioLibrary,
  | 'AudioContext'
  | 'AudioNode'
  | 'AudioScheduledSourceNode'
  | 'GainNode'
  | 'getAudioDuration'
>;

/**
 * Both drivers resample. The device's own rate drops to 16 kHz around a
 * Bluetooth call, which would put high pitches above the Nyquist frequency.
 */
const SAMPLE_RATE = 48_000;

function createContext(library: Library): AudioOutputContext {
  const context = new library.AudioContext({ sampleRate: SAMPLE_RATE });
  const extendedContext: Record<keyof AudioOutputContext, unknown> =
    Object.assign(context, {
      createDownmixNode: () =>
        new library.GainNode(context, {
          channelCount: 1,
          channelCountMode: 'explicit',
        }),
      isRunning: () => context.state === 'running',
      openMusicStream: async (path: string) =>
        openMusicStream(library, context, path),
    });
  // The cast is needed because a native node accepts only native nodes as targets.
  return extendedContext as AudioOutputContext;
}

export function createAudioOutput(
  library: Library,
  waitForDelay: AudioOutput['waitForDelay'],
  logger: Logger,
): AudioOutput {
  return {
    waitForDelay,
    createContext: () => createContext(library),
    async readMusicDurationSec(path) {
      try {
        const durationSec = await library.getAudioDuration(path);
        return durationSec > 0 ? durationSec : null;
      } catch (error) {
        logger.logError('music.readDuration', error);
        return null;
      }
    },
  };
}
