import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  getMatchedPitches,
  getPitchHz,
  type PitchMatch,
} from '../../domain/hearing/pitchMatch';
import type { Tone, ToneType } from '../../domain/hearing/tone';
import { EARS } from '../../domain/schemas/calibration';
import type { Profile } from '../../domain/schemas/profile';
import { useScreenSound } from '../../hooks/playback/useScreenSound';
import { useAppData } from '../../hooks/useAppData';
import { useIsPremium } from '../../hooks/useSubscription';

const DEFAULT_VOLUME = 0.2;

interface ToneDraft extends PitchMatch {
  toneType: ToneType;
}

function createDraft(profile: Profile, isPremium: boolean): ToneDraft {
  const pitches = getMatchedPitches(profile);
  const matchedEar = EARS.find(ear => pitches[ear] !== null);
  return {
    pitches,
    ear: isPremium && matchedEar ? matchedEar : 'both',
    volume: profile.matchedLevel ?? DEFAULT_VOLUME,
    toneType: profile.intake?.character === 'hiss' ? 'narrowband' : 'pure',
  };
}

function setDraftPitch(draft: ToneDraft, frequencyHz: number): ToneDraft {
  return { ...draft, pitches: { ...draft.pitches, [draft.ear]: frequencyHz } };
}

function createTone({ pitches, ear, volume, toneType }: ToneDraft): Tone {
  return {
    toneType,
    frequencyHz: getPitchHz(pitches, ear),
    volume,
    ear,
    isPulsed: false,
  };
}

/**
 * Holds the unsaved match, and keeps a playing tone equal to it. `previewTone`
 * changes only the sound, for use during a drag.
 */
export function useToneEditor(guidedTone: Tone | undefined) {
  const profile = useAppData(data => data.profile);
  const savedPitches = useAppData(
    useShallow(data => getMatchedPitches(data.profile)),
  );
  const isPremium = useIsPremium();
  const { playSource, updateSource, stopSound } = useScreenSound('tune');
  const [draft, setDraft] = useState(() => createDraft(profile, isPremium));
  const tone = createTone(draft);

  useEffect(
    () => updateSource({ kind: 'tone', tone: createTone(draft) }),
    [draft, updateSource],
  );
  // Saving can also set or clear the pitch of the other selections.
  useEffect(() => {
    setDraft(current => ({ ...current, pitches: savedPitches }));
  }, [savedPitches]);
  // Per-ear matching ends with the subscription.
  useEffect(() => {
    if (!isPremium) {
      setDraft(current => ({ ...current, ear: 'both' }));
    }
  }, [isPremium]);
  useEffect(() => {
    if (guidedTone) {
      setDraft(current => ({
        ...setDraftPitch(current, guidedTone.frequencyHz),
        volume: guidedTone.volume,
      }));
    }
  }, [guidedTone]);

  return {
    draft,
    tone,
    updateDraft: (changes: Partial<ToneDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    setPitch: (frequencyHz: number) =>
      setDraft(current => setDraftPitch(current, frequencyHz)),
    previewTone: (changes: Partial<Tone>) =>
      updateSource({ kind: 'tone', tone: { ...tone, ...changes } }),
    playTone: () => playSource({ kind: 'tone', tone }),
    stopTone: stopSound,
  };
}
