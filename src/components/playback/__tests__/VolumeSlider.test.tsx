import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  dragSlider,
  getSlider,
  pressButton,
} from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderApp';
import { VolumeSlider } from '../VolumeSlider';

function ControlledSlider() {
  const [volume, setVolume] = useState(0.2);
  return <VolumeSlider label="Volume" value={volume} onCommit={setVolume} />;
}

beforeEach(() => renderComponent(<ControlledSlider />));

it('reaches the cap without a warning', async () => {
  await dragSlider('Volume', 0.8);

  expect(screen.queryByText('Go above 80%?')).toBeNull();
});

it('stays at the cap when the warning is declined', async () => {
  await dragSlider('Volume', 1);
  await pressButton('Keep the limit');

  expect(getSlider('Volume')).toHaveAccessibilityValue({ text: '80%' });
});

it('exceeds the cap once the warning is confirmed', async () => {
  await dragSlider('Volume', 1);
  await pressButton('Allow higher volume');
  await dragSlider('Volume', 1);

  expect(getSlider('Volume')).toHaveAccessibilityValue({ text: '100%' });
});

it.each([
  ['increment', '25%'],
  ['decrement', '15%'],
])('responds to the screen reader action %s', (actionName, text) => {
  fireEvent(getSlider('Volume'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(getSlider('Volume')).toHaveAccessibilityValue({ text });
});
