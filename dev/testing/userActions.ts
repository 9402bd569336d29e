import type { ListenTask } from '../../src/domain/programs/curriculum';
import { createTaskSound } from '../../src/domain/programs/listenTask';
import {
  findFallbackNoise,
  isSoundExcluded,
} from '../../src/domain/relief/exclusions';
import { proposeReliefPair } from '../../src/domain/relief/reliefPairs';
import { listExcludedSounds } from '../../src/domain/relief/scoredSounds';
import {
  AMBIENCE_IDS,
  NOISE_TYPES,
  type SoundChoice,
  TIMER_OPTIONS_MIN,
} from '../../src/domain/schemas/sound';
import { addAmbience, removeAmbience } from '../../src/domain/sound/mixer';
import type { PlaybackOrigin } from '../../src/domain/sound/origins';
import {
  getSoundKey,
  groupSoundChoices,
} from '../../src/domain/sound/soundCatalog';
import { SOUNDSCAPES } from '../../src/domain/sound/soundscapes';
import { getMaxVolume } from '../../src/domain/sound/volume';
import {
  playPreset,
  selectEditorSoundscape,
} from '../../src/playback/editorPlayback';
import { startQuickRelief } from '../../src/playback/quickReliefPlayback';
import { playSelection } from '../../src/playback/selectionPlayback';
import {
  changeTimer,
  commitVolume,
  playSound,
  stepVolume,
} from '../../src/playback/soundActions';
import { retunePresets, savePitchMatch } from '../../src/state/matchActions';
import {
  createPreset,
  deletePreset,
  updatePreset,
} from '../../src/state/presetActions';
import {
  recordReliefTrial,
  setSoundExcluded,
} from '../../src/state/reliefActions';
import {
  editSound,
  selectEditorNoiseType,
} from '../../src/state/selectionActions';
import { setVolumeCapEnabled } from '../../src/state/settingsActions';
import { selectSleepSound } from '../../src/state/sleepActions';
import type { TestRuntime } from './createTestRuntime';

/** `index` selects the action's argument, such as a preset. */
type UserAction = (runtime: TestRuntime, index: number) => void;

/** Creates an action on one of the items that a screen lists. It does nothing if there are none. */
function createItemAction<Item>(
  listItems: (runtime: TestRuntime) => readonly Item[],
  applyAction: (runtime: TestRuntime, item: Item) => void,
): UserAction {
  return (runtime, index) => {
    const items = listItems(runtime);
    const item = items[index % items.length];
    if (item !== undefined) {
      applyAction(runtime, item);
    }
  };
}

function listPresets({ store }: TestRuntime) {
  return store.getState().presets;
}

function listPickerChoices({ store }: TestRuntime): SoundChoice[] {
  const data = store.getState();
  return Object.values(groupSoundChoices(data))
    .flat()
    .filter(choice => !isSoundExcluded(data.relief, choice));
}

function listProposedChoices({ store }: TestRuntime): readonly SoundChoice[] {
  return proposeReliefPair(store.getState()) ?? [];
}

function getOrigin({ playback }: TestRuntime): PlaybackOrigin {
  return playback.stateStore.getState().request?.origin ?? 'sounds';
}

/** The Sounds tab shows a sound with its levels, so these may start an excluded or a louder one. */
export const EDITOR_ACTIONS = {
  playEditor: runtime => playSelection(runtime, 'sounds'),
  playPreset: createItemAction(listPresets, playPreset),
  selectNoise: createItemAction(() => NOISE_TYPES, selectEditorNoiseType),
  selectSoundscape: createItemAction(() => SOUNDSCAPES, selectEditorSoundscape),
  addAmbience: createItemAction(
    () => AMBIENCE_IDS,
    (runtime, id) => editSound(runtime, sound => addAmbience(sound, id)),
  ),
  removeAmbience: createItemAction(
    () => AMBIENCE_IDS,
    (runtime, id) => editSound(runtime, sound => removeAmbience(sound, id)),
  ),
} satisfies Record<string, UserAction>;

/** These may raise the level of the current origin. */
export const VOLUME_ACTIONS = {
  dragVolume: createItemAction(
    ({ store }) => [0, 0.02, 0.2, getMaxVolume(store.getState().settings)],
    (runtime, volume) =>
      commitVolume(runtime, getOrigin(runtime), 'noise', volume),
  ),
  pressLouder: runtime => stepVolume(runtime, getOrigin(runtime), 'louder'),
} satisfies Record<string, UserAction>;

/** What a user can do to sound, through the actions that the screens call. */
export const USER_ACTIONS = {
  ...EDITOR_ACTIONS,
  ...VOLUME_ACTIONS,
  pressQuieter: runtime => stepVolume(runtime, getOrigin(runtime), 'quieter'),
  enableCap: runtime => setVolumeCapEnabled(runtime, true),
  disableCap: runtime => setVolumeCapEnabled(runtime, false),
  pause: ({ playback }) => playback.pause(),
  resume: ({ playback }) => playback.resume(),
  stop: ({ playback }) => playback.stop(),
  selectTimer: createItemAction(
    () => [...TIMER_OPTIONS_MIN, null],
    (runtime, timerMin) => changeTimer(runtime, getOrigin(runtime), timerMin),
  ),
  startSleepMode: runtime => playSelection(runtime, 'sleep'),
  selectSleepSound: createItemAction(listPickerChoices, selectSleepSound),
  startQuickRelief,
  playListenTask: createItemAction(
    () => NOISE_TYPES,
    (runtime, noiseType) => {
      const { profile, relief } = runtime.store.getState();
      const task: ListenTask = {
        kind: 'listen',
        noiseType,
        durationMin: 5,
        ambience: 'rain',
      };
      const sound = createTaskSound(task, profile, relief);
      if (sound) {
        playSound(runtime, 'program', {
          sound,
          presetId: null,
          timerMin: task.durationMin,
        });
      }
    },
  ),
  playHelpSound(runtime) {
    const choice = findFallbackNoise(runtime.store.getState());
    if (choice) {
      playSound(runtime, 'help', { ...choice, timerMin: null });
    }
  },
  voteAgainstCandidate: createItemAction(
    listPickerChoices,
    (runtime, choice) => {
      const winner = getSoundKey(choice);
      const loser = listProposedChoices(runtime)
        .map(getSoundKey)
        .find(soundKey => soundKey !== winner);
      if (loser) {
        recordReliefTrial(runtime, { winner, loser });
      }
    },
  ),
  excludeCandidate: createItemAction(listProposedChoices, (runtime, choice) =>
    setSoundExcluded(runtime, getSoundKey(choice), true),
  ),
  excludeCurrentSound(runtime) {
    const source = runtime.playback.stateStore.getState().request?.source;
    if (source?.kind === 'noise') {
      setSoundExcluded(runtime, getSoundKey(source), true);
    }
  },
  bringBack: createItemAction(
    ({ store }) => listExcludedSounds(store.getState()),
    (runtime, { soundKey }) => setSoundExcluded(runtime, soundKey, false),
  ),
  createPreset: (runtime, index) => createPreset(runtime, `Preset ${index}`),
  updatePreset: createItemAction(listPresets, (runtime, { id }) =>
    updatePreset(runtime, id),
  ),
  deletePreset: createItemAction(listPresets, (runtime, { id }) =>
    deletePreset(runtime, id),
  ),
  saveMatch: createItemAction(
    () => [3000, 9000],
    (runtime, pitchHz) =>
      savePitchMatch(runtime, {
        pitches: { both: pitchHz, left: null, right: null },
        ear: 'both',
        toneType: 'pure',
        volume: 0.2,
      }),
  ),
  retunePresets,
} satisfies Record<string, UserAction>;

export type UserActionName = keyof typeof USER_ACTIONS;
