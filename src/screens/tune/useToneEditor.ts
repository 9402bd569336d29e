import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  createMatchTone,
  getMatchedPitches,
  hasAnyPitch,
  type PitchMatch,
  setMatchPitch,
} from '../../domain/hearing/pitchMatch';
import type { Tone } from '../../domain/hearing/tone';
import { EARS } from '../../domain/schemas/calibration';
import type { Profile } from '../../domain/schemas/profile';
import { useScreenSound } from '../../hooks/playback/useScreenSound';
import { useAppData } from '../../hooks/useAppData';
import { useIsPremium } from '../../hooks/useSubscription';

const DEFAULT_VOLUME = 0.2;

function createDraft(profile: Profile, isPremium: boolean): PitchMatch {
  const pitches = getMatchedPitches(profile);
  const matchedEar = EARS.find(ear => pitches[ear] !== null);
  return {
    pitches,
    ear: isPremium && matchedEar ? matchedEar : 'both',
    volume: profile.matchedLevel ?? DEFAULT_VOLUME,
    toneType:
      profile.matchedToneType ??
      (profile.intake?.character === 'hiss' ? 'narrowband' : 'pure'),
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
  const [hasPlayedTone, setHasPlayedTone] = useState(false);
  const tone = createMatchTone(draft);

  useEffect(
    () => updateSource({ kind: 'tone', tone: createMatchTone(draft) }),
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
        ...setMatchPitch(current, guidedTone.frequencyHz),
        volume: guidedTone.volume,
      }));
    }
  }, [guidedTone]);

  return {
    draft,
    /** The default pitch counts only once it has been heard, and only if no other is set. */
    match:
      hasPlayedTone && !hasAnyPitch(draft.pitches)
        ? setMatchPitch(draft, tone.frequencyHz)
        : draft,
    tone,
    updateDraft: (changes: Partial<PitchMatch>) =>
      setDraft(current => ({ ...current, ...changes })),
    setPitch: (frequencyHz: number) =>
      setDraft(current => setMatchPitch(current, frequencyHz)),
    previewTone: (changes: Partial<Tone>) =>
      updateSource({ kind: 'tone', tone: { ...tone, ...changes } }),
    playTone() {
      setHasPlayedTone(true);
      playSource({ kind: 'tone', tone });
    },
    stopTone: stopSound,
  };
}
