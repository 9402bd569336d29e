import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { FakeServices } from '../fakes/createFakeServices';

type AccessibleName = string | RegExp;

/** Runs `callback`, then applies the renders and promise callbacks that it causes. */
export async function runAndRender(callback: () => void): Promise<void> {
  await act(async () => callback());
}

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the audio clock, then lets the screens poll it. */
export async function advancePlayback(
  { audioOutput }: FakeServices,
  durationSec: number,
): Promise<void> {
  await act(() => audioOutput.advanceTime(durationSec));
  await advanceTimers(1000);
}

export async function pressByRole(
  role: string,
  name: AccessibleName,
): Promise<void> {
  const element = screen.getByRole(role, { name });
  await runAndRender(() => fireEvent.press(element));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressByRole('button', name);
}

export function selectRadio(name: AccessibleName): Promise<void> {
  return pressByRole('radio', name);
}

export function openTab(name: AccessibleName): Promise<void> {
  return pressByRole('tab', name);
}

/** Opens the row `name` of the More screen, starting from Home. */
export async function openMoreItem(name: AccessibleName): Promise<void> {
  await pressButton('More');
  await pressButton(name);
}

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Sends Android's Back to the handler that was added last. */
export function pressAndroidBack(): Promise<void> {
  const [, latestListener] = addBackListener.mock.lastCall ?? [];
  return runAndRender(() =>
    latestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }),
  );
}

export function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Sotto Premium' });
}

export function getSlider(name: AccessibleName) {
  return screen.getByRole('adjustable', { name });
}

function getNativeSlider(name: AccessibleName) {
  return within(getSlider(name)).UNSAFE_getByType(NativeSlider);
}

/** Moves a slider to `value` without releasing it. */
export function moveSlider(name: AccessibleName, value: number): Promise<void> {
  const slider = getNativeSlider(name);
  return runAndRender(() => fireEvent(slider, 'valueChange', value));
}

/** Drags a slider to `value` and releases it. */
export async function dragSlider(
  name: AccessibleName,
  value: number,
): Promise<void> {
  const slider = getNativeSlider(name);
  for (const eventName of ['slidingStart', 'valueChange', 'slidingComplete']) {
    await runAndRender(() => fireEvent(slider, eventName, value));
  }
}

export function typeText(label: AccessibleName, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return runAndRender(() => fireEvent.changeText(input, text));
}

/** Chooses `value` in the open date or time picker. */
export function pickDateTime(value: Date): Promise<void> {
  const picker = screen.getByTestId('date-time-picker');
  return runAndRender(() => fireEvent(picker, 'valueChange', value));
}

/** Enters `text` in the pitch dialog of the Tune tab. */
export async function typePitch(text: string): Promise<void> {
  await pressButton(/Type a pitch/);
  await typeText('Pitch in hertz', text);
  await pressButton('Done');
}
