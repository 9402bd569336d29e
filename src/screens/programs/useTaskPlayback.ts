import { applyTaskVolume } from '../../domain/programs/listenTask';
import type { Sound } from '../../domain/schemas/sound';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useAppData } from '../../hooks/useAppData';
import {
  isPlayingOrStarting,
  type PlaybackRequest,
  type PlaybackSource,
} from '../../playback/PlaybackState';

/** Returns the sound of `request` if it plays this task, at any volume. */
function findTaskSound(
  request: PlaybackRequest | null,
  { noiseType, ambience }: Sound,
): Sound | null {
  if (request?.origin !== 'program' || request.source.kind !== 'noise') {
    return null;
  }
  const { sound } = request.source;
  const isSameTask =
    sound.noiseType === noiseType && sound.ambience === ambience;
  return isSameTask ? sound : null;
}

/** Controls a listen task's sound. Only `togglePlayback` can replace another sound. */
export function useTaskPlayback(sound: Sound, timerMin: number) {
  const playback = usePlayback();
  const playbackState = usePlaybackState(state => state);
  const savedVolume = useAppData(data => data.settings.programVolume);
  const activeSound = findTaskSound(playbackState.request, sound);
  const isActive = activeSound !== null;
  const isPlaying = isActive && isPlayingOrStarting(playbackState);

  function createSource(volume: number): PlaybackSource {
    return {
      kind: 'noise',
      sound: applyTaskVolume(sound, volume),
      presetId: null,
    };
  }

  function togglePlayback() {
    if (isPlaying) {
      playback.pause();
    } else if (isActive) {
      playback.resume();
    } else {
      const source = createSource(savedVolume);
      playback.play({ origin: 'program', source, timerMin });
    }
  }

  function previewVolume(volume: number) {
    if (isActive) {
      playback.updateSource(createSource(volume));
    }
  }

  return {
    isActive,
    isPlaying,
    isPausedByUser:
      playbackState.status === 'paused' && playbackState.reason === 'user',
    volume: activeSound?.volume ?? savedVolume,
    togglePlayback,
    previewVolume,
  };
}
