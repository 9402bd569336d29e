import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  proposePairAfterTie,
  proposeReliefPair,
  type ReliefPair,
} from '../../domain/relief/reliefPairs';
import type { SoundChoice } from '../../domain/schemas/sound';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import { usePlayingValue } from '../../hooks/playback/usePlayback';
import { useScreenSound } from '../../hooks/playback/useScreenSound';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { createOriginSource } from '../../playback/soundActions';
import { recordReliefTrial, setSoundExcluded } from '../../state/reliefActions';
import { useReliefData } from './useReliefData';

export type ReliefComparison = ReturnType<typeof useReliefComparison>;

/** Holds the pair under comparison and plays either side at one shared loudness. */
export function useReliefComparison() {
  const { t } = useTranslation();
  const { getSoundName } = useSoundLabels();
  const settings = useAppData(appData => appData.settings);
  const data = { ...useReliefData(), settings };
  const runRecordReliefTrial = useAction(recordReliefTrial);
  const runSetSoundExcluded = useAction(setSoundExcluded);
  const { playSource, stopSound } = useScreenSound('reliefEngine');
  const playingKey = usePlayingValue('reliefEngine', source =>
    source.kind === 'noise' ? getSoundKey(source) : null,
  );
  const [fixedPair, setFixedPair] = useState<ReliefPair | null>(null);
  const [roundNumber, setRoundNumber] = useState(1);
  const pair = fixedPair ?? proposeReliefPair(data);

  /** Null returns to the proposed pair. */
  function changePair(newPair: ReliefPair | null) {
    stopSound();
    setFixedPair(newPair);
    setRoundNumber(roundNumber + 1);
  }

  function toggleSound(choice: SoundChoice) {
    if (getSoundKey(choice) === playingKey) {
      stopSound();
    } else {
      // Bringing back a sound changes the proposal, which must not replace a playing pair.
      setFixedPair(pair);
      playSource(createOriginSource(data.settings, 'reliefEngine', choice));
    }
  }

  function recordWin(winner: SoundChoice, loser: SoundChoice) {
    changePair(null);
    const trial = { winner: getSoundKey(winner), loser: getSoundKey(loser) };
    if (runRecordReliefTrial(trial).isSaved) {
      const name = getSoundName(winner, data.presets);
      showToast(t('relief.chosenToast', { name }));
    }
  }

  function skipPair() {
    changePair(pair && proposePairAfterTie(data, pair));
    showToast(t('relief.sameToast'));
  }

  function excludeSound(choice: SoundChoice) {
    changePair(null);
    const soundKey = getSoundKey(choice);
    if (runSetSoundExcluded(soundKey, true).isSaved) {
      const name = getSoundName(choice, data.presets);
      showToast(t('relief.excludedToast', { name }), 'success', {
        label: t('common.undo'),
        onPress: () => runSetSoundExcluded(soundKey, false),
      });
    }
  }

  return {
    pair,
    playingKey,
    roundNumber,
    changePair,
    toggleSound,
    recordWin,
    skipPair,
    excludeSound,
  };
}
