import type { TFunction } from 'i18next';
import { getLesson } from '../../domain/programs/curriculum';
import type { ProgramDay } from '../../domain/programs/program';

/** Says what follows a completed day. `nextDay` is null after the last one. */
export function getCompletionText(nextDay: ProgramDay | null, t: TFunction) {
  if (nextDay === null) {
    return {
      title: t('programs.completed.title'),
      message: t('programs.completed.message'),
    };
  }
  return {
    title: t('programs.doneForToday.title'),
    message: t('programs.doneForToday.message', {
      title: t(`lessons.${getLesson(nextDay).id}.title`),
    }),
  };
}
