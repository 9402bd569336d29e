import { LANGUAGE_CODES } from '../../domain/language';
import { getNameError, suggestName } from '../../domain/names';
import { DEFAULT_SOUND, type Sound } from '../../domain/schemas/sound';
import { createI18n } from '../createI18n';
import { createSoundLabels } from '../soundLabels';

const labels = createSoundLabels(createI18n('en', 'US').t);

const FULL_MIX: Sound = {
  ...DEFAULT_SOUND,
  noiseType: 'narrowband',
  ambience: 'stream',
  extraLayers: [
    { ambience: 'crickets', ambienceVolume: 0.3 },
    { ambience: 'chimes', ambienceVolume: 0.3 },
  ],
  binaural: 'relax',
};
const BEATS_ONLY: Sound = { ...DEFAULT_SOUND, volume: 0, binaural: 'relax' };

describe('getMixName', () => {
  it.each<[string, Sound]>([
    ['Narrowband noise', FULL_MIX],
    ['Stream, crickets and chimes', { ...FULL_MIX, volume: 0 }],
    ['Crickets and chimes', { ...FULL_MIX, volume: 0, ambienceVolume: 0 }],
    ['Binaural beats', BEATS_ONLY],
    ['Pink noise', { ...DEFAULT_SOUND, volume: 0 }],
  ])('returns "%s"', (expected, sound) => {
    expect(labels.getMixName(sound)).toBe(expected);
  });
});

describe('getLayerLabels', () => {
  it('lists every layer besides the noise', () => {
    expect(labels.getLayerLabels(FULL_MIX)).toEqual([
      'With stream, crickets and chimes',
      'Binaural beats',
    ]);
  });

  it('does not repeat the name of the mix', () => {
    expect(labels.getLayerLabels(BEATS_ONLY)).toEqual([null, null]);
  });
});

describe('listLayerNames', () => {
  it('leaves out the layers at volume 0', () => {
    const sound = { ...FULL_MIX, volume: 0, ambienceVolume: 0 };

    expect(labels.listLayerNames(sound)).toEqual([
      'Crickets',
      'Chimes',
      'Binaural',
    ]);
  });
});

describe('the suggested preset name', () => {
  it('drops the noise when the full description is too long', () => {
    expect(suggestName(labels.listMixDescriptions(FULL_MIX), [])).toBe(
      'Stream, crickets and chimes',
    );
  });

  it.each(LANGUAGE_CODES)('is valid for a full mix in %s', language => {
    const { listMixDescriptions } = createSoundLabels(
      createI18n(language, 'US').t,
    );

    const name = suggestName(listMixDescriptions(FULL_MIX), []) ?? '';

    expect(getNameError(name, [])).toBeNull();
  });
});
