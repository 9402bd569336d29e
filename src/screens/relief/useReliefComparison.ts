import { useState } from 'react';
import {
  proposeReliefPair,
  type ReliefPair,
  type ReliefTrial,
} from '../../domain/relief/relief';
import type { NoiseType } from '../../domain/schemas/sound';
import { createTunedSound } from '../../domain/sound/tuning';
import { usePlayingValue } from '../../hooks/playback/usePlayback';
import { useScreenSound } from '../../hooks/playback/useScreenSound';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import type { PlaybackSource } from '../../playback/PlaybackState';
import { recordReliefTrial, setSoundExcluded } from '../../state/reliefActions';

export type ReliefComparison = ReturnType<typeof useReliefComparison>;

/** Holds the pair under comparison and plays either side at one shared volume. */
export function useReliefComparison() {
  const scores = useAppData(data => data.relief);
  const profile = useAppData(data => data.profile);
  const savedVolume = useAppData(data => data.settings.reliefVolume);
  const saveTrial = useAction(recordReliefTrial);
  const saveExclusion = useAction(setSoundExcluded);
  const { playSource, updateSource, stopSound } =
    useScreenSound('reliefEngine');
  const playingType = usePlayingValue('reliefEngine', source =>
    source.kind === 'noise' ? source.sound.noiseType : null,
  );
  const [customPair, setCustomPair] = useState<ReliefPair | null>(null);

  function createSource(noiseType: NoiseType, volume: number): PlaybackSource {
    return {
      kind: 'noise',
      sound: { ...createTunedSound(noiseType, profile), volume },
      presetId: null,
    };
  }

  /** Null returns to the proposed pair. */
  function changePair(pair: ReliefPair | null) {
    stopSound();
    setCustomPair(pair);
  }

  return {
    pair: customPair ?? proposeReliefPair(scores),
    playingType,
    changePair,
    toggleSound(noiseType: NoiseType) {
      if (noiseType === playingType) {
        stopSound();
      } else {
        playSource(createSource(noiseType, savedVolume));
      }
    },
    previewVolume(volume: number) {
      if (playingType) {
        updateSource(createSource(playingType, volume));
      }
    },
    finishTrial(trial: ReliefTrial): boolean {
      changePair(null);
      return saveTrial(trial).isSaved;
    },
    excludeSound(noiseType: NoiseType): boolean {
      changePair(null);
      return saveExclusion(noiseType, true).isSaved;
    },
  };
}
