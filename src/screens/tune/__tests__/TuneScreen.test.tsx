import { fireEvent, screen } from '@testing-library/react-native';
import { answerIntake } from '../../../../dev/testing/answerIntake';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  advanceTimers,
  dragSlider,
  getSlider,
  openMoreItem,
  openTab,
  pressButton,
  runAndRender,
  selectRadio,
  typePitch,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openTune(options?: TestOptions) {
  const app = await renderApp(options);
  await openTab('Tune');
  return app;
}

describe('the pitch controls', () => {
  it.each([
    [0, '250\u00a0Hz'],
    [0.5, '2,000\u00a0Hz'],
    [1, '16,000\u00a0Hz'],
  ])('map slider position %d to %s', async (position, text) => {
    await openTune();

    await dragSlider('Pitch', position);

    expect(getSlider('Pitch')).toHaveAccessibilityValue({ text });
  });

  it('step by 10 Hz', async () => {
    await openTune();

    await pressButton('Lower by 10 Hz');

    expect(getSlider('Pitch')).toHaveAccessibilityValue({
      text: '3,990\u00a0Hz',
    });
  });

  it('repeat a step only while the stepper is held', async () => {
    await openTune();
    const stepper = screen.getByRole('button', { name: 'Raise by 10 Hz' });

    fireEvent(stepper, 'longPress');
    await advanceTimers(80);
    await advanceTimers(80);
    fireEvent(stepper, 'pressOut');
    await advanceTimers(1000);

    expect(getSlider('Pitch')).toHaveAccessibilityValue({
      text: '4,020\u00a0Hz',
    });
  });

  it('explain a typed pitch that is out of range', async () => {
    await openTune();

    await typePitch('20');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a number from 250 to 16,000.',
    );
  });
});

describe('the tone', () => {
  it('is narrowband for someone who hears a hiss', async () => {
    await renderApp({ scenario: 'firstLaunch' });
    await pressButton('Get started');
    await answerIntake({ character: 'A hiss' });

    await pressButton('Find my pitch');

    expect(screen.getByRole('radio', { name: 'Narrowband' })).toBeChecked();
  });

  it('follows the pitch while it plays', async () => {
    const { playback } = await openTune();
    await pressButton('Play the tone');

    await typePitch('8000');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      tone: { frequencyHz: 8000 },
    });
  });

  it('stops when the screen loses focus', async () => {
    const { playback } = await openTune();
    await pressButton('Play the tone');

    await openTab('Home');

    expect(playback.stateStore.getState().status).toBe('stopped');
  });
});

describe('the unsaved match', () => {
  it('survives a change of language', async () => {
    await openTune();
    await typePitch('9000');
    await openTab('Home');
    await openMoreItem('Settings');
    await pressButton('Language');

    await selectRadio('English');
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Tune');

    expect(getSlider('Pitch')).toHaveAccessibilityValue({
      text: '9,000\u00a0Hz',
    });
  });

  it('returns to both ears when the subscription lapses', async () => {
    const { services } = await openTune({ scenario: 'premium' });
    await selectRadio('Right');

    await runAndRender(() => services.billing.revokeSubscription());

    expect(screen.getByRole('radio', { name: 'Both ears' })).toBeChecked();
  });
});

describe('the articles on hearing aids and sensitivity', () => {
  it('are linked before the first match', async () => {
    await openTune();

    expect(
      screen.getByRole('button', { name: /hearing aids/ }),
    ).toBeOnTheScreen();
  });

  it('are not linked after a match', async () => {
    await openTune({ scenario: 'premium' });

    expect(screen.queryByRole('button', { name: /hearing aids/ })).toBeNull();
  });
});
