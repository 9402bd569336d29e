import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  DEFAULT_SOUND,
  type SoundSelection,
} from '../../../domain/schemas/sound';
import { updateSettings } from '../../../state/settingsActions';

const UNSAVED_MIX: SoundSelection = {
  sound: { ...DEFAULT_SOUND, ambience: 'wind' },
  presetId: null,
  timerMin: null,
};

async function openSounds(editorSelection: SoundSelection) {
  const app = await renderApp({ scenario: 'premium' });
  await runAndRender(() => updateSettings(app, { editorSelection }));
  await openTab('Sounds');
  return app;
}

it.each(['At my desk', 'Cabin rain'])(
  'Undo brings back the unsaved mix that %s replaced',
  async name => {
    const { playback } = await openSounds(UNSAVED_MIX);
    await pressButton(`Play ${name}`);

    await pressButton('Undo');

    expect(playback.stateStore.getState().request).toMatchObject({
      source: { sound: UNSAVED_MIX.sound },
    });
  },
);

it('offers no Undo for a plain noise', async () => {
  await openSounds({ ...UNSAVED_MIX, sound: DEFAULT_SOUND });

  await pressButton('Play At my desk');

  expect(screen.queryByText('Undo')).toBeNull();
});
