import type { LessonId } from '../../../domain/programs/curriculum';
import { useAppData } from '../../../hooks/useAppData';

/** Returns an empty string for an unanswered lesson. */
export function useStoredAnswer(lessonId: LessonId): string {
  return useAppData(
    ({ lessonAnswers }) =>
      lessonAnswers.find(record => record.lessonId === lessonId)?.answer ?? '',
  );
}
