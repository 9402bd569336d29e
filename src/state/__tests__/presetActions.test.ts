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
  it('passes the new sound to Sleep Mode without raising its volume', () => {
    const { context, preset, getSettings } = createSelectedPreset();
    updateSelectedSound(context, 'sounds', { noiseType: 'brown', volume: 0.7 });

    updatePreset(context, preset.id);

    expect(getSettings().sleepSelection.sound).toMatchObject({
      noiseType: 'brown',
      volume: 0.3,
    });
  });

  it('leaves Sleep Mode alone when it uses another preset', () => {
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
  it('lowers a louder preset and its ambience by the same ratio', () => {
    const { getSettings } = createSelectedPreset({
      volume: 0.6,
      ambienceVolume: 0.8,
    });

    expect(getSettings().sleepSelection.sound).toMatchObject({
      volume: 0.3,
      ambienceVolume: 0.4,
    });
  });

  it('keeps the volume of a quieter preset', () => {
    const { getSettings } = createSelectedPreset({ volume: 0.1 });

    expect(getSettings().sleepSelection.sound.volume).toBe(0.1);
  });
});

describe('selectSleepNoiseType', () => {
  it('drops the previous preset’s layers and keeps the volume', () => {
    const { context, getSettings } = createSelectedPreset({
      volume: 0.1,
      ambience: 'rain',
    });

    selectSleepNoiseType(context, 'brown');

    expect(getSettings().sleepSelection).toMatchObject({
      presetId: null,
      sound: { noiseType: 'brown', ambience: 'none', volume: 0.1 },
    });
  });
});
