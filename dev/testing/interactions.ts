import NativeSlider from '@react-native-community/slider';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

type Name = string | RegExp;

/** Runs `callback`, then applies the renders and promise callbacks that it causes. */
export async function runAndRender(callback: () => void): Promise<void> {
  await act(async () => callback());
}

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByRole(role: string, name: Name): Promise<void> {
  const element = screen.getByRole(role, { name });
  await runAndRender(() => fireEvent.press(element));
}

export function pressButton(name: Name): Promise<void> {
  return pressByRole('button', name);
}

export function selectRadio(name: Name): Promise<void> {
  return pressByRole('radio', name);
}

export function openTab(name: Name): Promise<void> {
  return pressByRole('tab', name);
}

export function getSlider(name: Name) {
  return screen.getByRole('adjustable', { name });
}

/** Drags a slider to `value` and releases it. */
export async function dragSlider(name: Name, value: number): Promise<void> {
  const slider = within(getSlider(name)).UNSAFE_getByType(NativeSlider);
  for (const eventName of ['slidingStart', 'valueChange', 'slidingComplete']) {
    await runAndRender(() => fireEvent(slider, eventName, value));
  }
}

export function typeText(label: Name, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return runAndRender(() => fireEvent.changeText(input, text));
}

/** Chooses `value` in the open date or time picker. */
export function pickDateTime(value: Date): Promise<void> {
  const picker = screen.getByTestId('date-time-picker');
  return runAndRender(() => fireEvent(picker, 'valueChange', value));
}
