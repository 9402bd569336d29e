import { screen } from '@testing-library/react-native';
import {
  pressButton,
  queryPaywall,
  selectRadio,
  typeText,
} from '../../../../../dev/testing/interactions';
import { renderSounds } from '../../../../../dev/testing/renderSounds';
import { setDiskFull } from '../../../../../dev/testing/storageServices';

async function submitName(text: string) {
  await typeText('Name', text);
  await pressButton('Save');
}

async function chooseOption(itemName: string, option: RegExp) {
  await pressButton(`Options for ${itemName}`);
  await pressButton(option);
}

describe('saving a preset', () => {
  it('replaces the empty state', async () => {
    await renderSounds('free');
    expect(screen.getByText('No presets yet')).toBeOnTheScreen();

    await pressButton(/Save preset/);
    await submitName('Evening');

    expect(screen.queryByText('No presets yet')).toBeNull();
  });

  it('stores the shown sound under the trimmed name', async () => {
    const { findPreset } = await renderSounds('free');

    await pressButton(/Save preset/);
    await submitName('  Evening ');

    expect(findPreset('Evening')?.noiseType).toBe('pink');
  });

  it('suggests a name that describes the mix', async () => {
    await renderSounds('premium');
    await pressButton('Play Night rain');

    await pressButton(/Save preset/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(
      'Pink noise with rain',
    );
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['night rain', 'That name is already in use.'],
    ['a'.repeat(41), 'That name is too long. The character limit is 40.'],
  ])('rejects the name %j beside the field', async (text, expectedMessage) => {
    await renderSounds('premium');

    await pressButton(/Save preset/);
    await submitName(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the typed name when the write fails', async () => {
    const { services } = await renderSounds('free');
    setDiskFull(services, true);

    await pressButton(/Save preset/);
    await submitName('Evening');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening');
  });
});

describe('a saved preset', () => {
  it.each(['premium', 'lapsed'] as const)(
    'plays with its layers and timer for a %s user',
    async scenario => {
      const { playback } = await renderSounds(scenario);

      await pressButton('Play Deep ocean');

      expect(playback.stateStore.getState()).toMatchObject({
        status: 'playing',
        request: {
          timerMin: 60,
          source: {
            presetId: 'preset-1',
            sound: { ambience: 'ocean', binaural: 'deepSleep' },
          },
        },
      });
    },
  );

  it('becomes the last preset when played', async () => {
    const { store } = await renderSounds('premium');

    await pressButton('Play Deep ocean');

    expect(store.getState().settings.lastPresetId).toBe('preset-1');
  });

  it('is renamed', async () => {
    await renderSounds('premium');

    await chooseOption('At my desk', /Rename/);
    await submitName('Office');

    expect(
      screen.getByRole('button', { name: 'Play Office' }),
    ).toBeOnTheScreen();
  });

  it('is replaced with the shown sound after confirmation', async () => {
    const { findPreset } = await renderSounds('premium');
    await selectRadio('White');

    await chooseOption('At my desk', /Replace with the current sound/);
    await pressButton('Replace');

    expect(findPreset('At my desk')?.noiseType).toBe('white');
  });

  it.each(['premium', 'lapsed'] as const)(
    'is deleted after a %s user confirms',
    async scenario => {
      const { findPreset } = await renderSounds(scenario);

      await chooseOption('Night rain', /Delete/);
      await pressButton('Delete');

      expect(findPreset('Night rain')).toBeUndefined();
    },
  );
});

describe('a folder', () => {
  it('receives a moved preset', async () => {
    const { findPreset } = await renderSounds('premium');

    await chooseOption('At my desk', /Move to folder/);
    await selectRadio(/Sleep/);

    expect(findPreset('At my desk')?.folderId).toBe('folder-sleep');
  });

  it('can be created while moving a preset', async () => {
    const { findPreset, store } = await renderSounds('premium');

    await chooseOption('At my desk', /Move to folder/);
    await pressButton(/New folder/);
    await submitName('Work');

    expect(store.getState().folders[1]).toMatchObject({
      name: 'Work',
      id: findPreset('At my desk')?.folderId,
    });
  });

  it('is renamed', async () => {
    await renderSounds('premium');

    await chooseOption('Sleep', /Rename/);
    await submitName('Bedtime');

    expect(screen.getByRole('heading', { name: 'Bedtime' })).toBeOnTheScreen();
  });

  it('is deleted without its presets', async () => {
    await renderSounds('premium');

    await chooseOption('Sleep', /Delete/);
    await pressButton('Delete');

    expect(screen.queryByRole('heading', { name: 'Sleep' })).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Play Night rain' }),
    ).toBeOnTheScreen();
  });
});

describe('after a lapse', () => {
  it('opens the Paywall instead of copying a premium layer to another preset', async () => {
    await renderSounds('lapsed');
    await pressButton('Play Deep ocean');
    await chooseOption('At my desk', /Replace with/);

    await pressButton('Replace');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it.each([/Save preset/, /New folder/, /Options for Sleep/])(
    '%s opens the Paywall',
    async name => {
      await renderSounds('lapsed');

      await pressButton(name);

      expect(queryPaywall()).toBeOnTheScreen();
    },
  );

  it('moving a preset opens the Paywall', async () => {
    await renderSounds('lapsed');

    await chooseOption('At my desk', /Move to folder/);

    expect(queryPaywall()).toBeOnTheScreen();
  });
});
