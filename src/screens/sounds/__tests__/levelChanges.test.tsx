import {
  dragSlider,
  getSlider,
  openTab,
  pressButton,
  pressByRole,
  selectRadio,
  typePitch,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { setDiskFull } from '../../../../dev/testing/storageServices';

async function playAtVolume(volume: number) {
  const app = await renderApp({ scenario: 'newSubscriber' });
  await openTab('Sounds');
  await pressButton('Play Pink noise');
  await dragSlider('Volume', volume);
  return {
    ...app,
    getSource: () => app.playback.stateStore.getState().request?.source,
  };
}

describe('a quiet sound', () => {
  it('gets ambience at a matching level', async () => {
    const { getSource } = await playAtVolume(0.12);
    await pressButton('Ambience');

    await pressByRole('checkbox', 'Rain');

    expect(getSource()).toMatchObject({
      sound: { ambienceVolume: expect.closeTo(0.2) },
    });
  });

  it('keeps its volume when a match is saved', async () => {
    const { getSource } = await playAtVolume(0.12);
    await openTab('Tune');
    await typePitch('6,000');

    await pressButton('Save match');

    expect(getSource()).toMatchObject({
      sound: { noiseType: 'notched', volume: 0.12 },
    });
  });
});

describe('a volume that was lowered on a full disk', () => {
  async function lowerVolumeOnFullDisk() {
    const app = await playAtVolume(0.6);
    setDiskFull(app.services, true);
    await dragSlider('Volume', 0.1);
    return app;
  }

  it('shows on the slider', async () => {
    await lowerVolumeOnFullDisk();

    expect(getSlider('Volume')).toHaveAccessibilityValue({ text: '10%' });
  });

  it('is stored by the next successful write', async () => {
    const { services } = await lowerVolumeOnFullDisk();
    setDiskFull(services, false);

    await selectRadio('Brown');

    const { store } = await restartApp(services);
    expect(store.getState().settings.editorSelection.sound.volume).toBe(0.1);
  });
});
