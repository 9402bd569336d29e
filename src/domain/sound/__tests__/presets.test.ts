import type { Preset } from '../../schemas/preset';
import { settingsSchema } from '../../schemas/settings';
import { DEFAULT_SOUND, type SoundSelection } from '../../schemas/sound';
import {
  canCreatePreset,
  createEditorSelection,
  createPresetListItems,
  findEditedPreset,
  findMatchingPreset,
} from '../presets';

const createdAt = '2027-01-01T00:00:00.000Z';
const preset: Preset = {
  ...DEFAULT_SOUND,
  id: 'a',
  name: 'Evening',
  folderId: null,
  timerMin: 30,
  createdAt,
};
const settings = settingsSchema.parse({});
const selection = createEditorSelection(preset, settings);

function createData(savedPreset: Preset, editorSelection: SoundSelection) {
  return { presets: [savedPreset], settings: { ...settings, editorSelection } };
}

describe('createEditorSelection', () => {
  it('lowers a volume above the cap', () => {
    expect(
      createEditorSelection({ ...preset, volume: 1 }, settings).sound.volume,
    ).toBe(0.8);
  });
});

describe('canCreatePreset', () => {
  it.each([
    [2, false, true],
    [3, false, false],
    [7, false, false],
    [7, true, true],
  ])(
    'with %i presets and isPremium %s returns %s',
    (presetCount, isPremium, expected) => {
      expect(canCreatePreset(presetCount, isPremium)).toBe(expected);
    },
  );
});

describe('findMatchingPreset', () => {
  it('ignores a changed volume', () => {
    const sound = { ...selection.sound, volume: 0.6 };

    expect(findMatchingPreset([preset], { ...selection, sound })).toBe(preset);
  });

  it('finds nothing once a layer is muted', () => {
    const rainPreset: Preset = { ...preset, ambience: 'rain' };
    const sound = { ...rainPreset, ambienceVolume: 0 };

    expect(
      findMatchingPreset([rainPreset], { ...selection, sound }),
    ).toBeUndefined();
  });

  it('finds nothing once a layer is added', () => {
    const sound = { ...selection.sound, ambience: 'rain' } as const;

    expect(
      findMatchingPreset([preset], { ...selection, sound }),
    ).toBeUndefined();
  });
});

describe('findEditedPreset', () => {
  it('finds nothing for an unchanged selection', () => {
    expect(findEditedPreset(createData(preset, selection))).toBeUndefined();
  });

  it('does not count the volume cap as an edit', () => {
    const loudPreset = { ...preset, volume: 1 };
    const cappedSelection = createEditorSelection(loudPreset, settings);

    expect(
      findEditedPreset(createData(loudPreset, cappedSelection)),
    ).toBeUndefined();
  });

  it.each([
    ['volume', { sound: { ...selection.sound, volume: 0.6 } }],
    ['timer', { timerMin: null }],
  ])('counts a changed %s as an edit', (_name, changes) => {
    expect(
      findEditedPreset(createData(preset, { ...selection, ...changes })),
    ).toBe(preset);
  });
});

describe('createPresetListItems', () => {
  it('lists presets without a folder first, newest first, then each folder', () => {
    const folder = { id: 'f', name: 'Sleep', createdAt };
    const presets = [
      preset,
      { ...preset, id: 'b', folderId: 'f' },
      { ...preset, id: 'c' },
    ];

    expect(createPresetListItems(presets, [folder])).toMatchObject([
      { preset: { id: 'c' } },
      { preset: { id: 'a' } },
      { folder: { id: 'f' }, presetCount: 1 },
      { preset: { id: 'b' } },
    ]);
  });
});
