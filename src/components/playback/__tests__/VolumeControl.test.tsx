import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  getSlider,
  pressButton,
} from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderApp';
import { VolumeControl } from '../VolumeControl';

beforeEach(() => renderComponent(<VolumeControl origin="sleep" />));

it.each([
  [0.3, '28%'],
  [0.04, '3.8%'],
  [0.02, '1.89%'],
])('shows one step down from %d as %s', async (volume, text) => {
  await dragSlider('Volume', volume);

  await pressButton('Quieter');

  expect(getSlider('Volume')).toHaveAccessibilityValue({ text });
});

it('disables Quieter at 1%', async () => {
  await dragSlider('Volume', 0.01);

  expect(screen.getByRole('button', { name: 'Quieter' })).toBeDisabled();
});

it('stops a step at the cap', async () => {
  await dragSlider('Volume', 0.79);

  await pressButton('Louder');

  expect(getSlider('Volume')).toHaveAccessibilityValue({ text: '80%' });
});

it('warns before a step past the cap', async () => {
  await dragSlider('Volume', 0.8);

  await pressButton('Louder');

  expect(screen.getByText('Go above 80%?')).toBeOnTheScreen();
});
