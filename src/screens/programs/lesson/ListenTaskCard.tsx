import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import type { LessonId, ListenTask } from '../../../domain/programs/curriculum';
import { createTaskSound } from '../../../domain/programs/listenTask';
import { useAppData } from '../../../hooks/useAppData';
import { PracticeSoundCard } from '../../exercises';

interface ListenTaskCardProps {
  lessonId: LessonId;
  task: ListenTask;
}

export function ListenTaskCard({ lessonId, task }: ListenTaskCardProps) {
  const { t } = useTranslation();
  const profile = useAppData(data => data.profile);
  const relief = useAppData(data => data.relief);
  const sound = createTaskSound(task, profile, relief);
  return sound ? (
    <PracticeSoundCard
      lessonId={lessonId}
      selection={{ sound, presetId: null, timerMin: task.durationMin }}
    />
  ) : (
    <Notice message={t('programs.task.allExcluded')} />
  );
}
