import type { PitchMatch } from '../domain/hearing/pitchMatch';
import { markPlanStepDone } from '../domain/intake/plan';
import { getEligibleNoiseTypes } from '../domain/relief/relief';
import type { ReliefScore } from '../domain/schemas/relief';
import type { Sound, SoundSelection } from '../domain/schemas/sound';
import {
  getProfileTuning,
  isTunedNoiseType,
  needsRetuning,
  type Tuning,
} from '../domain/sound/tuning';
import type { StateContext } from './StateContext';

function retuneSelection(
  selection: SoundSelection,
  tuning: Tuning,
): SoundSelection {
  return { ...selection, sound: { ...selection.sound, ...tuning } };
}

/** Keeps the layers, the volumes and the shape. A noise without a pitch becomes notched, unless that is excluded. */
function createMatchedSound(
  sound: Sound,
  tuning: Tuning,
  relief: readonly ReliefScore[],
): Sound {
  const shouldNotch =
    !isTunedNoiseType(sound.noiseType) &&
    getEligibleNoiseTypes(relief).includes('notched');
  return {
    ...sound,
    ...tuning,
    noiseType: shouldNotch ? 'notched' : sound.noiseType,
  };
}

/**
 * Stores every pitch of the match, and tunes the sound on the Sounds tab to it.
 * Returns how many presets are tuned to another pitch.
 */
export function savePitchMatch(
  { store, services }: StateContext,
  { pitches, toneType, volume }: PitchMatch,
): number {
  const { plan, presets, relief, settings } = store.getState();
  const { editorSelection, sleepSelection } = settings;
  const profile = {
    ...store.getState().profile,
    matchedFreqHz: pitches.both,
    leftMatchedFreqHz: pitches.left,
    rightMatchedFreqHz: pitches.right,
    matchedLevel: volume,
    matchedToneType: toneType,
    matchedAt: services.clock.getNow().toISOString(),
  };
  const tuning = getProfileTuning(profile);
  store.commitChanges({
    profile,
    plan: markPlanStepDone(plan, 'tune'),
    settings: {
      ...settings,
      editorSelection: {
        ...editorSelection,
        sound: createMatchedSound(editorSelection.sound, tuning, relief),
        presetId: null,
      },
      // A preset keeps its pitch until `retunePresets`.
      sleepSelection: presets.some(({ id }) => id === sleepSelection.presetId)
        ? sleepSelection
        : retuneSelection(sleepSelection, tuning),
    },
  });
  return presets.filter(preset => needsRetuning(preset, tuning)).length;
}

/** Moves every preset to the user's current pitch. */
export function retunePresets({ store }: StateContext): void {
  const { presets, profile, settings } = store.getState();
  const tuning = getProfileTuning(profile);
  store.commitChanges({
    presets: presets.map(preset => ({ ...preset, ...tuning })),
    settings: {
      ...settings,
      sleepSelection: retuneSelection(settings.sleepSelection, tuning),
    },
  });
}
