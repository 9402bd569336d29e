import { StyleSheet } from 'react-native';
import { SceneCard } from '../../components/artwork/SceneCard';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useFormatters } from '../../hooks/useLocale';
import { useExerciseLink } from './useExerciseLink';

/** Leaves the scene in view above three lines of text. */
const TILE_HEIGHT = 176;

interface ExerciseCardProps {
  exerciseId: ExerciseId;
  variant?: 'banner' | 'tile';
}

export function ExerciseCard({
  exerciseId,
  variant = 'tile',
}: ExerciseCardProps) {
  const { joinDetails } = useFormatters();
  const { details, ...linkProps } = useExerciseLink(exerciseId);
  return (
    <SceneCard
      {...linkProps}
      subtitle={variant === 'tile' ? details.join('\n') : joinDetails(details)}
      subject={exerciseId}
      variant={variant}
      style={variant === 'tile' && styles.tile}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: TILE_HEIGHT },
});
