import NativeSlider from '@react-native-community/slider';
import { fireEvent, within } from '@testing-library/react-native';
import { getSlider, runAndRender } from './interactions';

/** Moves a slider to `value` without releasing it. */
export function moveSlider(name: string, value: number): Promise<void> {
  const slider = within(getSlider(name)).UNSAFE_getByType(NativeSlider);
  return runAndRender(() => fireEvent(slider, 'valueChange', value));
}
