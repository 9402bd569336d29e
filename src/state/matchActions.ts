import { applyPitchMatch, type PitchMatch } from '../domain/hearing/pitchMatch';
import { markPlanStepDone } from '../domain/intake/plan';
import type { SoundSelection } from '../domain/schemas/sound';
import { getEffectiveVolume } from '../domain/sound/soundVolume';
import {
  createTunedSound,
  getProfileTuning,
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

/**
 * Stores the match and puts an unsaved notched sound at that pitch on the
 * Sounds tab. Returns how many presets are tuned to another pitch.
 */
export function savePitchMatch(
  { store }: StateContext,
  match: PitchMatch,
): number {
  const { plan, presets, settings } = store.getState();
  const { editorSelection, sleepSelection } = settings;
  const profile = applyPitchMatch(store.getState().profile, match);
  const tuning = getProfileTuning(profile);
  store.commitChanges({
    profile,
    plan: markPlanStepDone(plan, 'tune'),
    settings: {
      ...settings,
      editorSelection: {
        ...editorSelection,
        sound: {
          ...createTunedSound('notched', profile),
          volume: getEffectiveVolume(editorSelection.sound),
        },
        presetId: null,
      },
      sleepSelection:
        sleepSelection.presetId === null
          ? retuneSelection(sleepSelection, tuning)
          : sleepSelection,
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
