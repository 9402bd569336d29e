import { createTestContext } from '../../../dev/testing/createTestContext';
import { createPresetChoice } from '../../domain/sound/soundCatalog';
import {
  createPreset,
  deletePreset,
  undoPresetUpdate,
  updatePreset,
} from '../presetActions';
import { updateSelectedSound } from '../selectionActions';
import { selectSleepSound } from '../sleepActions';

/** Saves a preset from the Sounds tab and selects it in Sleep Mode. */
function createSelectedPreset() {
  const context = createTestContext({ scenario: 'premium' });
  createPreset(context, 'Evening');
  const preset = context.store.getState().presets.at(-1)!;
  selectSleepSound(context, createPresetChoice(preset));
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

describe('undoPresetUpdate', () => {
  it('returns the previous sound to Sleep Mode', () => {
    const { context, preset, getSettings } = createSelectedPreset();
    updateSelectedSound(context, 'sounds', { noiseType: 'brown' });
    updatePreset(context, preset.id);

    undoPresetUpdate(context, preset, preset.id);

    expect(getSettings().sleepSelection.sound.noiseType).toBe('notched');
  });

  it('returns the Sounds tab to the preset that it showed before', () => {
    const { context, preset, getSettings } = createSelectedPreset();
    const replacedPreset = context.store.getState().presets.at(0)!;
    updatePreset(context, replacedPreset.id);

    undoPresetUpdate(context, replacedPreset, preset.id);

    expect(getSettings().editorSelection.presetId).toBe(preset.id);
  });
});

describe('deletePreset', () => {
  it('detaches the Sounds tab and keeps its sound', () => {
    const { context, preset, getSettings } = createSelectedPreset();

    deletePreset(context, preset.id);

    expect(getSettings().editorSelection).toMatchObject({
      presetId: null,
      sound: { noiseType: 'notched' },
    });
  });

  it('leaves the selection of Sleep Mode unchanged', () => {
    const { context, preset, getSettings } = createSelectedPreset();
    const { sleepSelection } = getSettings();

    deletePreset(context, preset.id);

    expect(getSettings().sleepSelection).toEqual(sleepSelection);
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
