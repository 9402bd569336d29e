import fc from 'fast-check';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../dev/testing/createTestRuntime';
import {
  EDITOR_ACTIONS,
  USER_ACTIONS,
  type UserActionName,
  VOLUME_ACTIONS,
} from '../../../dev/testing/userActions';
import { isSoundExcluded } from '../../domain/relief/exclusions';
import { chooseQuickReliefSound } from '../../domain/relief/quickRelief';
import { chooseSleepSound } from '../../domain/relief/sleepSound';
import type { SoundChoice } from '../../domain/schemas/sound';
import {
  getMasterVolume,
  type PlaybackOrigin,
} from '../../domain/sound/origins';
import { getEffectiveVolume } from '../../domain/sound/soundVolume';
import { createI18n } from '../../i18n/createI18n';
import { createSoundLabels } from '../../i18n/soundLabels';
import { isPlayingOrStarting } from '../PlaybackState';
import { getOutputSound } from '../sourceVolume';

jest.useFakeTimers();

const VOLUME_TOLERANCE = 1e-9;
const ORIGINS_UNDER_TEST = [
  'sounds',
  'sleep',
  'quickRelief',
  'program',
  'help',
] as const;
const { getSoundName } = createSoundLabels(createI18n('en', 'US').t);

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...(Object.keys(USER_ACTIONS) as UserActionName[])),
    fc.nat(20),
  ),
  { maxLength: 60, size: 'max' },
);

function captureState({ store, playback }: TestRuntime) {
  const state = playback.stateStore.getState();
  const source = state.request?.source;
  return {
    data: store.getState(),
    origin: state.request?.origin,
    source: source?.kind === 'noise' ? source : null,
    isPlaying: isPlayingOrStarting(state),
  };
}
type State = ReturnType<typeof captureState>;

interface Transition {
  actionName: UserActionName;
  before: State;
  after: State;
}

/** Returns the sound that a screen names for the current origin, if it names it from stored data. */
function getShownChoice({
  actionName,
  before,
  after,
}: Transition): SoundChoice | null {
  if (after.origin === 'sounds') {
    return after.data.settings.editorSelection;
  }
  if (after.origin === 'sleep') {
    return chooseSleepSound(after.data);
  }
  const wasPlaying = before.origin === 'quickRelief' && before.isPlaying;
  return actionName === 'startQuickRelief' && !wasPlaying
    ? (chooseQuickReliefSound(before.data)?.choice ?? null)
    : null;
}

function getShownVolume({ data }: State, origin: PlaybackOrigin): number {
  return (
    getMasterVolume(data.settings, origin) ??
    getEffectiveVolume(data.settings.editorSelection.sound)
  );
}

/** Returns the origin whose sound or level the user sets directly in `transition`. */
function getEditedOrigin({
  actionName,
  before,
}: Transition): PlaybackOrigin | null {
  if (actionName in VOLUME_ACTIONS) {
    return before.origin ?? 'sounds';
  }
  return actionName in EDITOR_ACTIONS ? 'sounds' : null;
}

function hasExcludedSource({ data, source }: State): boolean {
  return source !== null && isSoundExcluded(data.relief, source);
}

function expectNamedSound(transition: Transition) {
  const { data, source } = transition.after;
  const shownChoice = getShownChoice(transition);
  if (shownChoice) {
    expect(source?.sound).toEqual(shownChoice.sound);
    expect(getSoundName(source!, data.presets)).toBe(
      getSoundName(shownChoice, data.presets),
    );
  }
}

function expectShownLevel({ after }: Transition) {
  if (after.origin && after.source) {
    expect(getEffectiveVolume(getOutputSound(after.source))).toBeCloseTo(
      getShownVolume(after, after.origin),
      9,
    );
  }
}

function expectNoUnrequestedExcludedSound(transition: Transition) {
  const { actionName, before, after } = transition;
  // Saving over an excluded preset renames the playing sound without starting one.
  if (hasExcludedSource(after) && actionName !== 'updatePreset') {
    expect(after.origin).toBe('sounds');
    expect(
      hasExcludedSource(before) || getEditedOrigin(transition) === 'sounds',
    ).toBe(true);
  }
}

function expectNoUnrequestedLevelRise(transition: Transition) {
  const { before, after } = transition;
  const raisedOrigins = ORIGINS_UNDER_TEST.filter(
    origin =>
      origin !== getEditedOrigin(transition) &&
      getShownVolume(after, origin) >
        getShownVolume(before, origin) + VOLUME_TOLERANCE,
  );
  expect(raisedOrigins).toEqual([]);
}

it('plays only what the user asked for, after any sequence of actions', () => {
  const property = fc.property(stepsArbitrary, steps => {
    const runtime = createTestRuntime({
      scenario: 'premium',
      data: { relief: [], sessions: [], journal: [] },
    });
    for (const [actionName, index] of steps) {
      const before = captureState(runtime);
      USER_ACTIONS[actionName](runtime, index);
      const transition = { actionName, before, after: captureState(runtime) };

      expectNamedSound(transition);
      expectShownLevel(transition);
      expectNoUnrequestedExcludedSound(transition);
      expectNoUnrequestedLevelRise(transition);
    }
    runtime.playback.stop();
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
