import { useStore } from 'zustand';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import type { Playback } from '../../playback/Playback';
import {
  isPlayingOrStarting,
  type PlaybackSource,
  type PlaybackState,
} from '../../playback/PlaybackState';
import { useRuntime } from '../useRuntime';

export function usePlayback(): Playback {
  return useRuntime().playback;
}

/** `selectValue` must return a primitive or a reference from the state, not a new object. */
export function usePlaybackState<Value>(
  selectValue: (state: PlaybackState) => Value,
): Value {
  return useStore(usePlayback().stateStore, selectValue);
}

/** Selects from the source while a sound of `origin` plays. Returns null otherwise. */
export function usePlayingValue<Value>(
  origin: PlaybackOrigin,
  selectValue: (source: PlaybackSource) => Value,
): Value | null {
  return usePlaybackState(state =>
    isPlayingOrStarting(state) && state.request?.origin === origin
      ? selectValue(state.request.source)
      : null,
  );
}

/** Returns whether the current sound has `origin`, be it playing, paused or failed. */
export function isCurrentOrigin(
  { stateStore }: Playback,
  origin: PlaybackOrigin,
): boolean {
  return stateStore.getState().request?.origin === origin;
}

export function useIsCurrentOrigin(origin: PlaybackOrigin): boolean {
  return usePlaybackState(({ request }) => request?.origin === origin);
}

export function useIsPlaying(origin: PlaybackOrigin): boolean {
  return usePlayingValue(origin, () => true) ?? false;
}
