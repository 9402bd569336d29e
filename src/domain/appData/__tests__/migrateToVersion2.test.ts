import {
  createBackupText,
  VERSION_1_BACKUP,
} from '../../../../dev/testing/backups/backupFixtures';
import { parseBackup } from '../../backup/parseBackup';
import { getLayerVolume } from '../../sound/layers';
import { scaleSound } from '../../sound/soundVolume';

const PLAIN_PRESET = { ...VERSION_1_BACKUP.presets[1], binaural: 'none' };

function migrateBackup(overrides: object) {
  return parseBackup(createBackupText(overrides)).userData;
}

describe('binauralVolume', () => {
  it('is the noise volume of each preset', () => {
    expect(migrateBackup({}).presets).toMatchObject([
      { binauralVolume: 0.35 },
      { binauralVolume: 0.25 },
    ]);
  });

  it('is the noise volume of each selection', () => {
    expect(migrateBackup({}).settings).toMatchObject({
      editorSelection: { sound: { binauralVolume: 0.25 } },
      sleepSelection: { sound: { binauralVolume: 0.35 } },
    });
  });
});

describe('sleepVolume', () => {
  /** Returns the sound that Sleep Mode plays after the migration. */
  function migrateSleepSound(soundFields: object, isVolumeCapEnabled = true) {
    const sound = { ...PLAIN_PRESET, ...soundFields };
    const { settings } = migrateBackup({
      settings: {
        isVolumeCapEnabled,
        sleepSelection: { sound, presetId: null, timerMin: 30 },
      },
    });
    return scaleSound(settings.sleepSelection.sound, settings.sleepVolume);
  }

  it.each([
    ['quiet noise', { volume: 0.1 }],
    ['silence', { volume: 0 }],
    [
      'noise under rain',
      { volume: 0.2, ambience: 'rain', ambienceVolume: 0.7 },
    ],
    ['noise with binaural beats', { volume: 0.5, binaural: 'deepSleep' }],
  ])('keeps the noise level of %s', (_description, soundFields) => {
    expect(migrateSleepSound(soundFields).volume).toBeCloseTo(
      soundFields.volume,
    );
  });

  it('keeps the level of an ambience that plays alone', () => {
    const sound = migrateSleepSound({
      volume: 0,
      ambience: 'ocean',
      ambienceVolume: 0.4,
    });

    expect(getLayerVolume(sound, 'ocean')).toBeCloseTo(0.4);
  });

  it('keeps a layer that the cap limited at the cap', () => {
    const sound = migrateSleepSound({
      volume: 0,
      ambience: 'rain',
      ambienceVolume: 1,
    });

    expect(getLayerVolume(sound, 'rain')).toBeCloseTo(0.8);
  });

  it('keeps a level above the cap when the cap was off', () => {
    expect(migrateSleepSound({ volume: 0.9 }, false).volume).toBeCloseTo(0.9);
  });

  it('lowers a mix that exceeds full volume', () => {
    const sound = migrateSleepSound(
      { volume: 1, ambience: 'rain', ambienceVolume: 1 },
      false,
    );

    expect(sound.volume).toBeCloseTo(0.97);
  });

  it('is 30% without settings', () => {
    expect(migrateBackup({ settings: undefined }).settings.sleepVolume).toBe(
      0.3,
    );
  });
});

describe('reliefVolume', () => {
  const presets = [
    { ...PLAIN_PRESET, id: 'loud', noiseType: 'white', volume: 0.7 },
    { ...PLAIN_PRESET, id: 'quiet', volume: 0.1 },
    { ...PLAIN_PRESET, id: 'newest', volume: 0.2 },
  ];
  const [rankedPink, excludedWhite] = VERSION_1_BACKUP.relief;

  it.each([
    ['falls to that of a quieter last preset', 'quiet', [], 0.1],
    ['does not rise to that of a louder last preset', 'loud', [], 0.4],
    ['falls to that of the newest preset when none was played', null, [], 0.2],
    ['skips a preset of an excluded noise', 'loud', [excludedWhite], 0.2],
    ['stays when a ranked noise was played', 'quiet', [rankedPink], 0.4],
  ])('%s', (_description, lastPresetId, relief, expectedVolume) => {
    const { settings } = migrateBackup({
      presets,
      relief,
      settings: { lastPresetId, reliefVolume: 0.4 },
    });

    expect(settings.reliefVolume).toBeCloseTo(expectedVolume);
  });
});

describe('matchedFreqHz', () => {
  it.each([
    ['is cleared when it only repeats the one matched ear', 6000, null, null],
    ['stays when it differs from the one matched ear', 6200, null, 6000],
    ['stays when both ears are matched', 6000, 7000, 6000],
    ['stays when no ear has its own match', null, null, 6000],
  ])(
    '%s',
    (_description, leftMatchedFreqHz, rightMatchedFreqHz, expectedHz) => {
      const { profile } = migrateBackup({
        profile: {
          ...VERSION_1_BACKUP.profile,
          leftMatchedFreqHz,
          rightMatchedFreqHz,
        },
      });

      expect(profile.matchedFreqHz).toBe(expectedHz);
    },
  );
});

it.each([
  [true, 'all'],
  [false, 'off'],
])('converts shouldRepeatMusic %p to %p', (shouldRepeatMusic, expectedMode) => {
  const { settings } = migrateBackup({ settings: { shouldRepeatMusic } });

  expect(settings.musicRepeatMode).toBe(expectedMode);
});

it('leaves the spectrum and the balance of a preset unchanged', () => {
  expect(migrateBackup({}).presets[0]).toMatchObject({
    notchBase: 'white',
    bassDb: 0,
    trebleDb: 0,
    balance: 0,
    extraLayers: [],
  });
});

it('invents no date for the intake or the pitch', () => {
  expect(migrateBackup({}).profile).toMatchObject({
    intakeCompletedAt: null,
    matchedAt: null,
  });
});
