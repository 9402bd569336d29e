import { type LocalDate, toLocalDate } from '../../utils/localDate';
import { type CbtRecord, EXERCISE_IDS, type ExerciseId } from '../schemas/cbt';

export const MAX_ANSWER_LENGTH = 500;

/** Stored answers follow the order of `questionIds`, so only append to it. */
export const EXERCISES = {
  thoughtRecord: {
    durationMin: 5,
    questionIds: ['situation', 'thought', 'feeling', 'reaction', 'nextTime'],
  },
  reframing: {
    durationMin: 5,
    questionIds: [
      'hardThought',
      'factsFor',
      'factsAgainst',
      'friendAdvice',
      'fairerThought',
    ],
  },
  relaxedBreathing: { durationMin: 3, questionIds: ['afterRelaxing'] },
  attentionShift: {
    durationMin: 4,
    questionIds: ['plainSound', 'touch', 'sight', 'switching', 'nextActivity'],
  },
  // The user chooses its duration.
  muscleRelaxation: { questionIds: ['afterRelaxing'] },
} as const satisfies Record<ExerciseId, unknown>;

export type QuestionId = (typeof EXERCISES)[ExerciseId]['questionIds'][number];

export interface AnsweredQuestion {
  /** Undefined for a restored answer to a question that this version lacks. */
  questionId: QuestionId | undefined;
  answer: string;
}

export function isExerciseId(id: string): id is ExerciseId {
  return EXERCISE_IDS.some(exerciseId => exerciseId === id);
}

/** Returns no questions for an unknown `exerciseId`. */
export function getQuestionIds(exerciseId: string): readonly QuestionId[] {
  return isExerciseId(exerciseId) ? EXERCISES[exerciseId].questionIds : [];
}

function isAnswered(answer: string): boolean {
  return answer.trim() !== '';
}

export function hasAnyAnswer(answers: readonly string[]): boolean {
  return answers.some(isAnswered);
}

/** The two exercises about thoughts need an answer; the others are complete without writing. */
export function canSaveAnswers(
  exerciseId: ExerciseId,
  answers: readonly string[],
): boolean {
  const isWritten =
    exerciseId === 'thoughtRecord' || exerciseId === 'reframing';
  return !isWritten || hasAnyAnswer(answers);
}

/** Returns the index of the last answered question, or 0 when there is none. */
export function getResumeIndex(answers: readonly string[]): number {
  return Math.max(0, answers.map(isAnswered).lastIndexOf(true));
}

/** Returns the thought that reframing's later questions refer to, once it is written. */
export function getReferencedAnswer(
  exerciseId: ExerciseId,
  answers: readonly string[],
): AnsweredQuestion | null {
  const [answer = ''] = answers;
  return exerciseId === 'reframing' && isAnswered(answer)
    ? { questionId: 'hardThought', answer }
    : null;
}

/** Omits blank answers. */
export function getAnsweredQuestions({
  exerciseId,
  answers,
}: CbtRecord): AnsweredQuestion[] {
  const questionIds = getQuestionIds(exerciseId);
  return answers
    .map((answer, index) => ({ questionId: questionIds[index], answer }))
    .filter(({ answer }) => isAnswered(answer));
}

/**
 * Returns the answer to the final question. Summaries show only this one,
 * because the earlier answers hold the distressing thoughts.
 */
export function getConclusion(record: CbtRecord): AnsweredQuestion | undefined {
  const finalQuestionId = getQuestionIds(record.exerciseId).at(-1);
  return getAnsweredQuestions(record).find(
    ({ questionId }) =>
      questionId !== undefined && questionId === finalQuestionId,
  );
}

export function getRecordDate({ date, createdAt }: CbtRecord): LocalDate {
  return date ?? toLocalDate(new Date(createdAt));
}
