import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import type { Playback } from '../../playback/Playback';
import type { PlaybackSource } from '../../playback/PlaybackState';
import { isCurrentOrigin, usePlayback } from './usePlayback';

function createSoundControls(playback: Playback, origin: PlaybackOrigin) {
  /** Plays `source`, within the current listening session if it has the same origin. */
  function playSource(source: PlaybackSource) {
    if (isCurrentOrigin(playback, origin)) {
      playback.updateSource(source);
      playback.resume();
    } else {
      playback.play({ origin, source, timerMin: null });
    }
  }

  function updateSource(source: PlaybackSource) {
    if (isCurrentOrigin(playback, origin)) {
      playback.updateSource(source);
    }
  }

  function stopSound() {
    if (isCurrentOrigin(playback, origin)) {
      playback.stop();
    }
  }

  return { playSource, updateSource, stopSound };
}

/**
 * Controls a test sound that stops when its screen loses focus or the calling
 * component unmounts. Only `playSource` affects a sound of another origin.
 */
export function useScreenSound(origin: PlaybackOrigin) {
  const playback = usePlayback();
  const controls = useMemo(
    () => createSoundControls(playback, origin),
    [origin, playback],
  );
  useFocusEffect(useCallback(() => controls.stopSound, [controls]));
  return controls;
}
