import type { AudioContext } from 'react-native-audio-api';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { MusicStream } from '../../services/AudioOutput';
import type { AudioLibrary } from './AudioLibrary';

type BaseNativeContext = AudioContext['context'];
type NativeFileSource = NonNullable<
  ReturnType<BaseNativeContext['createFileSource']>
>;

/** The library types `AudioContext.context` as its base interface, which omits this method. */
interface NativeContext extends BaseNativeContext {
  createMediaElementSource(
    file: NativeFileSource,
  ): ConstructorParameters<AudioLibrary['AudioNode']>[1];
}

interface NativeMusicStream extends MusicStream {
  /** Held so that it is not garbage-collected, which would disconnect it. */
  readonly mediaSource: unknown;
}

/** How far the old position can advance before the audio thread sees a seek. */
const SEEK_LATENCY_SEC = 0.5;

/** A file reports its old position until its decoder thread has finished a seek. */
function createSeekControls(
  file: NativeFileSource,
): Pick<MusicStream, 'getPositionSec' | 'seek'> {
  let pendingSeek: { fromSec: number; toSec: number } | null = null;
  return {
    getPositionSec() {
      const positionSec = file.currentTime;
      if (
        pendingSeek &&
        Math.abs(positionSec - pendingSeek.fromSec) < SEEK_LATENCY_SEC
      ) {
        return pendingSeek.toSec;
      }
      pendingSeek = null;
      return positionSec;
    },
    seek(positionSec) {
      pendingSeek = { fromSec: file.currentTime, toSec: positionSec };
      file.seekToTime(positionSec);
    },
  };
}

/**
 * Streams the file at `path`, or returns null when it cannot be decoded.
 *
 *     file ─► mediaSource ─► output
 *
 * Disconnecting `mediaSource` would route a playing file straight to the
 * speakers, unfiltered and at full level. Callers reconnect `output` instead.
 */
export function openMusicStream(
  library: Pick<AudioLibrary, 'AudioNode' | 'AudioScheduledSourceNode'>,
  context: AudioContext,
  path: string,
): NativeMusicStream | null {
  const nativeContext = context.context as NativeContext;
  const file = nativeContext.createFileSource({ source: path });
  if (!file || file.duration <= 0) {
    return null;
  }
  const source = new library.AudioScheduledSourceNode(context, file);
  const mediaSource = new library.AudioNode(
    context,
    nativeContext.createMediaElementSource(file),
  );
  const output = context.createGain();
  mediaSource.connect(output);

  return {
    ...createSeekControls(file),
    mediaSource,
    output: output as AudioNode,
    start(onEnded) {
      source.onEnded = onEnded;
      source.start(context.currentTime);
    },
    stop(timeSec) {
      source.onEnded = null;
      source.stop(timeSec);
    },
    setLooping(isLooping) {
      file.loop = isLooping;
    },
    close() {
      source.onEnded = null;
      file.pause();
      output.disconnect();
    },
  };
}
