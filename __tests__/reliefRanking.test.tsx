import { screen } from '@testing-library/react-native';
import {
  openMoreItem,
  pressButton,
  selectRadio,
} from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';

async function choosePinkOverBrown() {
  await pressButton('Change sound A');
  await selectRadio('Pink noise');
  await pressButton('Change sound B');
  await selectRadio('Brown noise');
  await pressButton('A helps more');
}

async function runThreeTrials() {
  const app = await renderApp({ scenario: 'premium', data: { relief: [] } });
  await openMoreItem('Relief Engine');
  await choosePinkOverBrown();
  await choosePinkOverBrown();
  await choosePinkOverBrown();
  return app;
}

describe('acceptance check 7: relief ranking', () => {
  it('ranks pink noise first', async () => {
    await runThreeTrials();

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
      /Pink noise.*Chosen 3 of 3/,
    );
  });

  it('plays pink noise in Quick Relief, in place of the last preset', async () => {
    const { playback } = await runThreeTrials();
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Quick Relief');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: {
        origin: 'quickRelief',
        source: { sound: { noiseType: 'pink' } },
        timerMin: null,
      },
    });
  });
});
