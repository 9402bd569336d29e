import type { LessonId } from '../../domain/programs/curriculum';
import type { SoundSelection } from '../../domain/schemas/sound';
import { hasSameTimbre } from '../../domain/sound/layers';
import {
  usePlayback,
  usePlaybackState,
} from '../../hooks/playback/usePlayback';
import { useAppDataReader } from '../../hooks/useAppData';
import { getOriginNoiseSource } from '../../playback/playbackSelectors';
import { isPlayingOrStarting } from '../../playback/PlaybackState';
import { createOriginSource } from '../../playback/soundActions';

/**
 * Controls the sound of one lesson, or of an exercise when `lessonId` is omitted.
 * It never resumes another lesson's sound, so each gets its own full timer.
 */
export function usePracticePlayback(
  selection: SoundSelection,
  lessonId?: LessonId,
) {
  const playback = usePlayback();
  const playbackState = usePlaybackState(state => state);
  const readAppData = useAppDataReader();
  const currentSource = getOriginNoiseSource(playbackState, 'program');
  const isActive =
    currentSource !== null &&
    playbackState.request?.lessonId === lessonId &&
    hasSameTimbre(currentSource.sound, selection.sound);
  const isPlaying = isActive && isPlayingOrStarting(playbackState);

  function togglePlayback() {
    if (isPlaying) {
      playback.pause();
    } else if (isActive) {
      playback.resume();
    } else {
      playback.play({
        origin: 'program',
        source: createOriginSource(
          readAppData().settings,
          'program',
          selection,
        ),
        timerMin: selection.timerMin,
        lessonId,
      });
    }
  }

  return { isActive, isPlaying, togglePlayback };
}
