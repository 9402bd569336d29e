import type { ExerciseId } from '../schemas/cbt';
import type { ProgramId } from '../schemas/program';
import type { AmbienceType, NoiseType } from '../schemas/sound';
import type { ProgramDay } from './program';

export interface ListenTask {
  kind: 'listen';
  noiseType: NoiseType;
  durationMin: number;
  ambience: AmbienceType;
}

export type ProgramTask =
  | ListenTask
  | { kind: 'exercise'; exerciseId: ExerciseId }
  | { kind: 'journal' };

const JOURNAL_TASK: ProgramTask = { kind: 'journal' };

function createListenTask(
  noiseType: NoiseType,
  durationMin: number,
  ambience: AmbienceType = 'none',
): ProgramTask {
  return { kind: 'listen', noiseType, durationMin, ambience };
}

function createExerciseTask(exerciseId: ExerciseId): ProgramTask {
  return { kind: 'exercise', exerciseId };
}

/** Each program's lessons in day order. A lesson's text has the translation key `lessons.<id>`. */
const LESSONS = {
  sleepReset: [
    { id: 'wakeTime', task: JOURNAL_TASK },
    { id: 'nightSound', task: createListenTask('pink', 15, 'rain') },
    { id: 'windingDown', task: createExerciseTask('relaxedBreathing') },
    { id: 'leavingBed', task: createListenTask('brown', 10) },
    { id: 'worryTime', task: JOURNAL_TASK },
    { id: 'sleepBeliefs', task: createExerciseTask('reframing') },
    { id: 'sleepPlan', task: JOURNAL_TASK },
  ],
  habituation: [
    { id: 'tinnitusBasics', task: JOURNAL_TASK },
    { id: 'attentionAndThreat', task: createListenTask('pink', 10, 'rain') },
    { id: 'lowestLevel', task: createListenTask('pink', 10) },
    { id: 'slowBreathing', task: createExerciseTask('relaxedBreathing') },
    { id: 'muscleRelease', task: createListenTask('brown', 10) },
    { id: 'thoughtsAndFeelings', task: createExerciseTask('thoughtRecord') },
    { id: 'smallChanges', task: JOURNAL_TASK },
    { id: 'thinkingPatterns', task: createExerciseTask('thoughtRecord') },
    { id: 'balancedThought', task: createExerciseTask('reframing') },
    { id: 'selfKindness', task: createExerciseTask('reframing') },
    { id: 'calmPlace', task: createListenTask('brown', 10, 'ocean') },
    { id: 'flexibleAttention', task: createExerciseTask('attentionShift') },
    { id: 'lessChecking', task: createExerciseTask('attentionShift') },
    { id: 'allowingSound', task: createExerciseTask('relaxedBreathing') },
    { id: 'briefQuiet', task: createExerciseTask('relaxedBreathing') },
    { id: 'everydaySound', task: JOURNAL_TASK },
    { id: 'whatMatters', task: JOURNAL_TASK },
    { id: 'firstStep', task: JOURNAL_TASK },
    { id: 'longerQuiet', task: createListenTask('pink', 5) },
    { id: 'flareUpPlan', task: JOURNAL_TASK },
    { id: 'lookingAhead', task: JOURNAL_TASK },
  ],
  focus: [
    { id: 'focusBaseline', task: JOURNAL_TASK },
    { id: 'backgroundSound', task: createListenTask('pink', 5) },
    { id: 'firstBlock', task: createListenTask('pink', 10) },
    { id: 'switchingAttention', task: createExerciseTask('attentionShift') },
    { id: 'longerBlock', task: createListenTask('pink', 15) },
    { id: 'realBreaks', task: createExerciseTask('relaxedBreathing') },
    { id: 'focusThoughts', task: createExerciseTask('reframing') },
    { id: 'conversation', task: JOURNAL_TASK },
    { id: 'fullBlock', task: createListenTask('pink', 25) },
    { id: 'focusRoutine', task: JOURNAL_TASK },
  ],
} as const;

type Lesson = (typeof LESSONS)[ProgramId][number];

export function getLesson({ programId, dayNumber }: ProgramDay): Lesson {
  const lessons = LESSONS[programId];
  const lesson = lessons[dayNumber - 1];
  if (lesson === undefined) {
    throw new RangeError(
      `dayNumber must be in [1, ${lessons.length}] for "${programId}", received ${dayNumber}`,
    );
  }
  return lesson;
}
