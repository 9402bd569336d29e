import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LinkRow } from '../../components/rows/LinkRow';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useExerciseLink } from './useExerciseLink';

export function ExerciseRow({ exerciseId }: { exerciseId: ExerciseId }) {
  const linkProps = useExerciseLink(exerciseId);
  return <LinkRow {...linkProps} leading={<Thumbnail subject={exerciseId} />} />;
}
