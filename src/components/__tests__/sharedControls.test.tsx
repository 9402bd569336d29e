import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  dragSlider,
  getSlider,
  openTab,
  pressButton,
  runAndRender,
  selectRadio,
} from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

describe('VolumeSlider', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Tune');
  });

  it('reaches the cap without a warning', async () => {
    await dragSlider('Loudness', 0.8);

    expect(screen.queryByText('Go above 80%?')).toBeNull();
  });

  it('stays at the cap when the warning is declined', async () => {
    await dragSlider('Loudness', 1);

    await pressButton('Keep the limit');

    expect(getSlider('Loudness')).toHaveAccessibilityValue({ text: '80%' });
  });

  it('goes past the cap once the warning is confirmed', async () => {
    await dragSlider('Loudness', 1);
    await pressButton('Allow higher volume');

    await dragSlider('Loudness', 1);

    expect(getSlider('Loudness')).toHaveAccessibilityValue({ text: '100%' });
  });

  it.each([
    ['increment', '25%'],
    ['decrement', '15%'],
  ])('responds to the screen reader action %s', (actionName, text) => {
    fireEvent(getSlider('Loudness'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(getSlider('Loudness')).toHaveAccessibilityValue({ text });
  });
});

describe('Android’s Back', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  function pressBack() {
    const [, latestListener] = addBackListener.mock.lastCall ?? [];
    return runAndRender(() =>
      latestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }),
    );
  }

  it('closes a sheet', async () => {
    await renderApp({ scenario: 'firstLaunch' });
    await pressButton('Language: English');

    await pressBack();

    expect(
      screen.getByRole('button', { name: 'Get started' }),
    ).toBeOnTheScreen();
  });

  it('returns to the previous step', async () => {
    await renderApp({ scenario: 'firstLaunch' });
    await pressButton('Get started');
    await selectRadio('Over a year');
    await pressButton('Continue');

    await pressBack();

    expect(screen.getByText('1 of 8')).toBeOnTheScreen();
  });
});
