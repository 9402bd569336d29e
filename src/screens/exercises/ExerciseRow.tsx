import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LinkRow } from '../../components/rows/LinkRow';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useFormatters } from '../../hooks/useLocale';
import { useExerciseLink } from './useExerciseLink';

export function ExerciseRow({ exerciseId }: { exerciseId: ExerciseId }) {
  const { joinDetails } = useFormatters();
  const { details, ...linkProps } = useExerciseLink(exerciseId);
  return (
    <LinkRow
      {...linkProps}
      subtitle={joinDetails(details)}
      leading={<Thumbnail subject={exerciseId} />}
    />
  );
}
