import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../dev/testing/renderApp';
import type { Preset } from '../../../domain/schemas/preset';
import { DEFAULT_SOUND } from '../../../domain/schemas/sound';
import { createPresetChoice } from '../../../domain/sound/soundCatalog';
import { SoundOption } from '../soundPicker/SoundOption';

const PRESET: Preset = {
  ...DEFAULT_SOUND,
  ambience: 'rain',
  id: '1',
  name: 'Night',
  folderId: null,
  timerMin: null,
  createdAt: new Date(2026, 2, 4, 12).toISOString(),
};

function renderOption(presets: Preset[]) {
  return renderComponent(
    <SoundOption
      choice={createPresetChoice(PRESET)}
      isSelected={false}
      isLocked={false}
      onPress={jest.fn()}
    />,
    { data: { presets } },
  );
}

it('lists the layers of a preset under its name', async () => {
  await renderOption([PRESET]);

  expect(screen.getByText('Pink · Rain')).toBeOnTheScreen();
});

it('adds the date when another preset has the same name', async () => {
  await renderOption([PRESET, { ...PRESET, id: '2' }]);

  expect(screen.getByText('Pink · Rain · Saved Mar 4, 2026')).toBeOnTheScreen();
});
