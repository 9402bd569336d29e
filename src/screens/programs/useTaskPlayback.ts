import type { Sound } from '../../domain/schemas/sound';
import { hasSameTimbre } from '../../domain/sound/layers';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import {
  isPlayingOrStarting,
  type PlaybackRequest,
} from '../../playback/PlaybackState';
import { playSound } from '../../playback/soundActions';

function isTaskRequest(request: PlaybackRequest | null, sound: Sound): boolean {
  return (
    request?.origin === 'program' &&
    request.source.kind === 'noise' &&
    hasSameTimbre(request.source.sound, sound)
  );
}

/** Controls a listen task's sound. Only `togglePlayback` can replace another sound. */
export function useTaskPlayback(sound: Sound, timerMin: number) {
  const playback = usePlayback();
  const playbackState = usePlaybackState(state => state);
  const runPlaySound = useAction(playSound);
  const isActive = isTaskRequest(playbackState.request, sound);
  const isPlaying = isActive && isPlayingOrStarting(playbackState);

  function togglePlayback() {
    if (isPlaying) {
      playback.pause();
    } else if (isActive) {
      playback.resume();
    } else {
      runPlaySound('program', { sound, presetId: null, timerMin });
    }
  }

  return {
    isActive,
    isPlaying,
    isPausedByUser:
      playbackState.status === 'paused' && playbackState.reason === 'user',
    togglePlayback,
  };
}
