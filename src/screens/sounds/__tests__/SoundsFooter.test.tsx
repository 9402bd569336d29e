import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { runAndRender } from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderApp';
import { updateSelectedSound } from '../../../state/selectionActions';
import { SoundsFooter } from '../SoundsFooter';

async function renderRainMix(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const runtime = await renderComponent(<SoundsFooter onResize={jest.fn()} />);
  await runAndRender(() =>
    updateSelectedSound(runtime, 'sounds', { ambience: 'rain' }),
  );
}

it('names the ambience on the play button', async () => {
  await renderRainMix(1);

  expect(screen.getByText('Play Pink noise with rain')).toBeOnTheScreen();
});

it('shortens the play button with large text', async () => {
  await renderRainMix(2);

  expect(screen.getByText('Play Pink noise')).toBeOnTheScreen();
});
