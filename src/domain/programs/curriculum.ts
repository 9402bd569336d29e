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

interface ExerciseTask {
  kind: 'exercise';
  exerciseId: ExerciseId;
}

const QUESTION_TASK = { kind: 'question' } as const;
/** The lesson's question, then today's journal entry. */
const JOURNAL_TASK = { kind: 'journal' } as const;

function createListenTask(
  noiseType: NoiseType,
  durationMin: number,
  ambience: AmbienceType = 'none',
): ListenTask {
  return { kind: 'listen', noiseType, durationMin, ambience };
}

function createExerciseTask(exerciseId: ExerciseId): ExerciseTask {
  return { kind: 'exercise', exerciseId };
}

/**
 * Each program's lessons in day order. A lesson's text has the translation key
 * `lessons.<id>`. It shows the user's answer from `recalledDayNumber` again.
 */
const LESSONS = {
  sleepReset: [
    { id: 'wakeTime', task: JOURNAL_TASK },
    { id: 'nightSound', task: createListenTask('pink', 15, 'rain') },
    { id: 'windingDown', task: createExerciseTask('relaxedBreathing') },
    { id: 'leavingBed', task: createListenTask('brown', 10) },
    { id: 'worryTime', task: QUESTION_TASK },
    { id: 'sleepBeliefs', task: createExerciseTask('reframing') },
    { id: 'sleepPlan', task: QUESTION_TASK, recalledDayNumber: 1 },
  ],
  habituation: [
    { id: 'tinnitusBasics', task: JOURNAL_TASK },
    { id: 'attentionAndThreat', task: createListenTask('pink', 10, 'rain') },
    { id: 'lowestLevel', task: createListenTask('pink', 10) },
    { id: 'slowBreathing', task: createExerciseTask('relaxedBreathing') },
    { id: 'muscleRelease', task: createExerciseTask('muscleRelaxation') },
    { id: 'thoughtsAndFeelings', task: createExerciseTask('thoughtRecord') },
    { id: 'smallChanges', task: QUESTION_TASK },
    { id: 'thinkingPatterns', task: createExerciseTask('thoughtRecord') },
    { id: 'balancedThought', task: createExerciseTask('reframing') },
    { id: 'selfKindness', task: createExerciseTask('reframing') },
    { id: 'calmPlace', task: createListenTask('brown', 10, 'ocean') },
    { id: 'flexibleAttention', task: createExerciseTask('attentionShift') },
    { id: 'lessChecking', task: createExerciseTask('attentionShift') },
    { id: 'allowingSound', task: createExerciseTask('relaxedBreathing') },
    { id: 'briefQuiet', task: createExerciseTask('relaxedBreathing') },
    { id: 'everydaySound', task: QUESTION_TASK },
    { id: 'whatMatters', task: QUESTION_TASK },
    { id: 'firstStep', task: QUESTION_TASK, recalledDayNumber: 17 },
    { id: 'longerQuiet', task: createListenTask('pink', 5) },
    { id: 'flareUpPlan', task: { kind: 'flareUpPlan' } },
    { id: 'lookingAhead', task: QUESTION_TASK, recalledDayNumber: 1 },
  ],
  focus: [
    { id: 'focusBaseline', task: JOURNAL_TASK },
    { id: 'backgroundSound', task: createListenTask('pink', 5) },
    { id: 'firstBlock', task: createListenTask('pink', 10) },
    { id: 'switchingAttention', task: createExerciseTask('attentionShift') },
    {
      id: 'longerBlock',
      task: createListenTask('pink', 15),
      recalledDayNumber: 1,
    },
    { id: 'realBreaks', task: createExerciseTask('relaxedBreathing') },
    { id: 'focusThoughts', task: createExerciseTask('reframing') },
    { id: 'conversation', task: QUESTION_TASK },
    { id: 'fullBlock', task: createListenTask('pink', 25) },
    { id: 'focusRoutine', task: QUESTION_TASK, recalledDayNumber: 1 },
  ],
} as const;

type Lesson = (typeof LESSONS)[ProgramId][number];
export type LessonId = Lesson['id'];
type QuestionLesson = Extract<
  Lesson,
  { task: { kind: 'question' | 'journal' } }
>;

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

export function hasQuestion(lesson: Lesson): lesson is QuestionLesson {
  return lesson.task.kind === 'question' || lesson.task.kind === 'journal';
}
