import { useStore } from 'zustand';
import type { Playback } from '../playback/Playback';
import {
  isPlayingOrStarting,
  type PlaybackOrigin,
  type PlaybackState,
} from '../playback/PlaybackState';
import { useRuntime } from './useRuntime';

export function usePlayback(): Playback {
  return useRuntime().playback;
}

/** `selectValue` must return a primitive or a reference from the state, not a new object. */
export function usePlaybackState<Value>(
  selectValue: (state: PlaybackState) => Value,
): Value {
  return useStore(usePlayback().stateStore, selectValue);
}

export function useIsPlaying(origin: PlaybackOrigin): boolean {
  return usePlaybackState(
    state => isPlayingOrStarting(state) && state.request?.origin === origin,
  );
}
