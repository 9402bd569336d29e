import type { TFunction } from 'i18next';
import { getLesson } from '../../domain/programs/curriculum';
import type { ProgramState } from './useProgram';

/** Says what follows the day that was completed last. */
export function getCompletionText(
  { nextDay, isDoneToday }: ProgramState,
  t: TFunction,
) {
  if (nextDay === null) {
    return {
      title: t('programs.completed.title'),
      message: t('programs.completed.message'),
    };
  }
  const keyPrefix = isDoneToday
    ? 'programs.doneForToday'
    : 'programs.doneForYesterday';
  return {
    title: t(`${keyPrefix}.title`),
    message: t(`${keyPrefix}.message`, {
      title: t(`lessons.${getLesson(nextDay).id}.title`),
    }),
  };
}
