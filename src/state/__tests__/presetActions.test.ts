import { createTestContext } from '../../../dev/testing/createTestContext';
import type { Sound } from '../../domain/schemas/sound';
import { createPreset, deletePreset, updatePreset } from '../presetActions';
import {
  selectSleepNoiseType,
  selectSleepPreset,
  updateSelectedSound,
} from '../selectionActions';

/** Saves a preset from the Sounds tab and selects it in Sleep Mode, whose volume is 0.3. */
function createSelectedPreset(soundChanges: Partial<Sound> = {}) {
  const context = createTestContext({ scenario: 'premium' });
  updateSelectedSound(context, 'sounds', soundChanges);
  createPreset(context, 'Evening');
  const preset = context.store.getState().presets.at(-1)!;
  selectSleepPreset(context, preset);
  return {
    context,
    preset,
    getSettings: () => context.store.getState().settings,
  };
}

describe('createPreset', () => {
  it('stores the shown sound and timer', () => {
    const { preset } = createSelectedPreset();

    expect(preset).toMatchObject({
      name: 'Evening',
      noiseType: 'notched',
      centerHz: 6000,
      timerMin: 30,
    });
  });

  it('adds nothing once a lapsed subscriber is over the free limit', () => {
    const context = createTestContext({ scenario: 'lapsed' });

    expect(createPreset(context, 'Evening')).toBe('limitReached');
    expect(context.store.getState().presets).toHaveLength(4);
  });
});

describe('updatePreset', () => {
  it('passes the new sound to Sleep Mode', () => {
    const { context, preset, getSettings } = createSelectedPreset();
    updateSelectedSound(context, 'sounds', { noiseType: 'brown' });

    updatePreset(context, preset.id);

    expect(getSettings().sleepSelection.sound).toMatchObject({
      noiseType: 'brown',
    });
  });

  it('does not change Sleep Mode when it uses another preset', () => {
    const { context, getSettings } = createSelectedPreset();
    updateSelectedSound(context, 'sounds', { noiseType: 'brown' });

    updatePreset(context, 'preset-0');

    expect(getSettings().sleepSelection.sound.noiseType).toBe('notched');
  });
});

describe('deletePreset', () => {
  it('detaches both selections and keeps their sound', () => {
    const { context, preset, getSettings } = createSelectedPreset();

    deletePreset(context, preset.id);

    expect(getSettings()).toMatchObject({
      editorSelection: { presetId: null, sound: { noiseType: 'notched' } },
      sleepSelection: { presetId: null, sound: { noiseType: 'notched' } },
    });
  });

  it('moves lastPresetId to the newest remaining preset', () => {
    const { context, preset, getSettings } = createSelectedPreset();

    deletePreset(context, preset.id);

    expect(getSettings().lastPresetId).toBe('preset-3');
  });

  it('keeps lastPresetId when another preset is deleted', () => {
    const { context, preset, getSettings } = createSelectedPreset();

    deletePreset(context, 'preset-0');

    expect(getSettings().lastPresetId).toBe(preset.id);
  });
});

describe('selectSleepPreset', () => {
  it.each([0.1, 0.6])(
    'keeps the Sleep Mode volume for a preset at %d',
    volume => {
      const { getSettings } = createSelectedPreset({ volume });

      expect(getSettings().sleepVolume).toBe(0.3);
    },
  );
});

describe('selectSleepNoiseType', () => {
  it('drops the previous preset’s layers', () => {
    const { context, getSettings } = createSelectedPreset({
      ambience: 'rain',
    });

    selectSleepNoiseType(context, 'brown');

    expect(getSettings().sleepSelection).toMatchObject({
      presetId: null,
      sound: { noiseType: 'brown', ambience: 'none' },
    });
  });
});
