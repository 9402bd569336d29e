import fc from 'fast-check';
import { TONE_TYPES } from '../../src/domain/hearing/tone';
import type { UserData } from '../../src/domain/schemas/appData';
import { EARS } from '../../src/domain/schemas/calibration';
import { EXERCISE_IDS } from '../../src/domain/schemas/cbt';
import { intakeSchema } from '../../src/domain/schemas/intake';
import { JOURNAL_TAGS } from '../../src/domain/schemas/journal';
import { planStepSchema } from '../../src/domain/schemas/plan';
import { PROGRAM_IDS } from '../../src/domain/schemas/program';
import { REMINDER_KINDS } from '../../src/domain/schemas/reminder';
import {
  AMBIENCE_IDS,
  AMBIENCE_TYPES,
  BINAURAL_TYPES,
  NOISE_TYPES,
  NOTCH_BASES,
} from '../../src/domain/schemas/sound';
import { generateText } from './generateText';

/** Generates records that are unique and ascending by `field`. */
function generateRecords<Item>(
  record: fc.Arbitrary<Item>,
  field: keyof Item,
  minLength = 0,
) {
  return fc
    .uniqueArray(record, {
      selector: item => item[field],
      minLength,
      maxLength: 5,
    })
    .map(records =>
      records.sort((first, second) => (first[field] < second[field] ? -1 : 1)),
    );
}

const id = fc.noShrink(fc.noBias(fc.uuid()));
const name = generateText(1, 40);
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const frequencyHz = fc.double({ min: 250, max: 16_000, noNaN: true });
const notchWidthOct = fc.double({ min: 0.5, max: 2, noNaN: true });
const timerMin = fc.option(fc.integer({ min: 1, max: 1440 }));
const toneGainDb = fc.integer({ min: -12, max: 12 });
const ambienceId = fc.constantFrom(...AMBIENCE_IDS);
const rating = fc.option(fc.nat(10));
const dateTime = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  .map(instant => instant.toISOString());
const date = dateTime.map(text => text.slice(0, 10));

const soundFields = {
  noiseType: fc.constantFrom(...NOISE_TYPES),
  centerHz: frequencyHz,
  leftCenterHz: fc.option(frequencyHz),
  rightCenterHz: fc.option(frequencyHz),
  notchWidthOct,
  notchBase: fc.constantFrom(...NOTCH_BASES),
  bassDb: toneGainDb,
  trebleDb: toneGainDb,
  balance: fc.integer({ min: -10, max: 10 }).map(step => step / 10),
  volume: fraction,
  ambience: fc.constantFrom(...AMBIENCE_TYPES),
  ambienceVolume: fraction,
  extraLayers: fc.array(
    fc.record({ ambience: ambienceId, ambienceVolume: fraction }),
    { maxLength: 2 },
  ),
  binaural: fc.constantFrom(...BINAURAL_TYPES),
  binauralVolume: fraction,
};
const soundKey = fc.oneof(
  soundFields.noiseType,
  id.map(presetId => `preset:${presetId}` as const),
);
const selection = fc.record({
  sound: fc.record(soundFields),
  presetId: fc.option(id),
  timerMin,
});
const profile = fc.record({
  id,
  createdAt: dateTime,
  intake: fc.record({
    duration: fc.constantFrom(...intakeSchema.shape.duration.options),
    character: fc.constantFrom(...intakeSchema.shape.character.options),
    side: fc.constantFrom(...intakeSchema.shape.side.options),
    sleepImpact: fc.nat(4),
    focusImpact: fc.nat(4),
    suddenOnset: fc.boolean(),
    hearingLoss: fc.boolean(),
    dizziness: fc.boolean(),
  }),
  intakeCompletedAt: fc.option(dateTime),
  redFlagAcknowledged: fc.boolean(),
  matchedFreqHz: fc.option(frequencyHz),
  matchedLevel: fc.option(fraction),
  matchedToneType: fc.constantFrom(null, ...TONE_TYPES),
  matchedAt: fc.option(dateTime),
  leftMatchedFreqHz: fc.option(frequencyHz),
  rightMatchedFreqHz: fc.option(frequencyHz),
  locale: fc.constantFrom('system', 'en', 'ar', 'zh'),
});
const threshold = fc.record({
  freqHz: frequencyHz,
  level: fc.integer({ min: -100, max: 0 }),
  outOfRange: fc.constantFrom(null, 'alwaysHeard', 'neverHeard'),
});
const calibration = fc.record({
  ear: fc.constantFrom(...EARS),
  thresholds: fc.array(threshold, { minLength: 1 }),
  updatedAt: dateTime,
});
const folder = fc.record({ id, name, createdAt: dateTime });
const usageFields = {
  presetId: fc.option(id),
  noiseType: fc.option(soundFields.noiseType),
  ambience: ambienceId,
  durationSec: fc.nat(),
};
const session = fc.record({
  id,
  startedAt: dateTime,
  endedAt: dateTime,
  date,
  mode: fc.constantFrom('tune', 'sounds', 'sleep', 'quickRelief', 'music'),
  utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  ...usageFields,
  sounds: fc.array(fc.record(usageFields), { maxLength: 3 }),
});
const progress = fc.record({
  programId: fc.constantFrom(...PROGRAM_IDS),
  startedAt: date,
  completedDays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  completedDates: fc
    .uniqueArray(date, { minLength: 1 })
    .map(dates => dates.sort()),
  currentStreak: fc.nat(7),
  longestStreak: fc.nat(),
});
const cbtRecord = fc.record({
  id,
  exerciseId: fc.constantFrom(...EXERCISE_IDS),
  answers: fc.array(generateText(0, 40), { maxLength: 5 }),
  createdAt: dateTime,
  date,
});
const journalEntry = fc.record({
  id,
  date,
  loudness: rating,
  distress: rating,
  sleep: rating,
  stress: rating,
  mood: rating,
  tags: fc.subarray([...JOURNAL_TAGS]),
  customTags: fc.uniqueArray(name, { maxLength: 3 }),
  // Repeating reaches the longest note at a tenth of the generation time.
  note: generateText(0, 100).map(text => text.repeat(10)),
  updatedAt: dateTime,
});
const reliefScore = fc.record({
  soundKey,
  wins: fc.nat(50),
  trials: fc.integer({ min: 50, max: 500 }),
  score: fraction,
  lastUsedAt: fc.option(dateTime),
  isExcluded: fc.boolean(),
});
const reminder = fc.record({
  kind: fc.constantFrom(...REMINDER_KINDS),
  enabled: fc.boolean(),
  time: dateTime.map(text => text.slice(11, 16)),
});
const planStep = fc.record({
  id,
  kind: fc.constantFrom(...planStepSchema.shape.kind.options),
  targetId: fc.option(id),
  order: fc.nat(9),
  done: fc.boolean(),
  isSkipped: fc.boolean(),
});
const lessonAnswer = fc.record({
  lessonId: id,
  answer: generateText(0, 40),
  updatedAt: dateTime,
});

const flareUpPlan = fc.record({
  soundKey: fc.option(soundKey),
  sentence: generateText(0, 100),
  activity: generateText(0, 100),
  person: generateText(0, 40),
  updatedAt: dateTime,
});

const settings = fc.record({
  isVolumeCapEnabled: fc.boolean(),
  shouldMixWithOtherAudio: fc.boolean(),
  editorSelection: selection,
  sleepSelection: selection,
  lastPresetId: fc.option(id),
  sleepVolume: fraction,
  reliefVolume: fraction,
  programVolume: fraction,
  musicVolume: fraction,
  musicNotchWidthOct: notchWidthOct,
  musicRepeatMode: fc.constantFrom('off', 'all', 'one'),
  isMusicShuffled: fc.boolean(),
  musicTimerMin: timerMin,
  helpVolume: fraction,
  helplineRegion: fc.constantFrom(null, 'US', 'JP'),
});

export const userDataArbitrary: fc.Arbitrary<UserData> = generateRecords(
  folder,
  'id',
).chain(folders => {
  const folderId = fc.constantFrom(null, ...folders.map(item => item.id));
  const preset = fc.record({
    id,
    name,
    folderId,
    ...soundFields,
    timerMin,
    createdAt: dateTime,
  });
  return fc.record({
    profile,
    calibrations: generateRecords(calibration, 'ear'),
    presets: generateRecords(preset, 'id'),
    folders: fc.constant(folders),
    sessions: generateRecords(session, 'startedAt'),
    programs: generateRecords(progress, 'programId'),
    cbt: generateRecords(cbtRecord, 'createdAt'),
    journal: generateRecords(journalEntry, 'date'),
    relief: generateRecords(reliefScore, 'soundKey'),
    reminders: generateRecords(reminder, 'kind'),
    plan: generateRecords(planStep, 'order', 1),
    lessonAnswers: generateRecords(lessonAnswer, 'lessonId'),
    flareUpPlan: fc.option(flareUpPlan),
    journalTagNames: fc.uniqueArray(name, { maxLength: 3 }),
    visitQuestions: fc.array(generateText(0, 100), { maxLength: 3 }),
    settings,
  });
});
