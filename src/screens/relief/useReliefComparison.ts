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
import { createOriginSource } from '../../playback/soundActions';
import { recordReliefTrial, setSoundExcluded } from '../../state/reliefActions';

export type ReliefComparison = ReturnType<typeof useReliefComparison>;

/** Holds the pair under comparison and plays either side at one shared volume. */
export function useReliefComparison() {
  const scores = useAppData(data => data.relief);
  const profile = useAppData(data => data.profile);
  const settings = useAppData(data => data.settings);
  const runRecordReliefTrial = useAction(recordReliefTrial);
  const runSetSoundExcluded = useAction(setSoundExcluded);
  const { playSource, stopSound } = useScreenSound('reliefEngine');
  const playingType = usePlayingValue('reliefEngine', source =>
    source.kind === 'noise' ? source.sound.noiseType : null,
  );
  const [customPair, setCustomPair] = useState<ReliefPair | null>(null);

  const [roundNumber, setRoundNumber] = useState(1);

  /** Null returns to the proposed pair. */
  function changePair(pair: ReliefPair | null) {
    stopSound();
    setCustomPair(pair);
    setRoundNumber(roundNumber + 1);
  }

  return {
    pair: customPair ?? proposeReliefPair(scores),
    playingType,
    roundNumber,
    changePair,
    toggleSound(noiseType: NoiseType) {
      if (noiseType === playingType) {
        stopSound();
      } else {
        const sound = createTunedSound(noiseType, profile);
        playSource(
          createOriginSource(settings, 'reliefEngine', {
            sound,
            presetId: null,
          }),
        );
      }
    },
    finishTrial(trial: ReliefTrial): boolean {
      changePair(null);
      return runRecordReliefTrial(trial).isSaved;
    },
    excludeSound(noiseType: NoiseType): boolean {
      changePair(null);
      return runSetSoundExcluded(noiseType, true).isSaved;
    },
  };
}
