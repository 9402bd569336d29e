import { StyleSheet } from 'react-native';
import { SceneCard } from '../../components/artwork/SceneCard';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useExerciseLink } from './useExerciseLink';

/** Leaves the scene in view above three lines of text. */
const TILE_HEIGHT = 196;

interface ExerciseCardProps {
  exerciseId: ExerciseId;
  variant?: 'banner' | 'tile';
}

export function ExerciseCard({
  exerciseId,
  variant = 'tile',
}: ExerciseCardProps) {
  const linkProps = useExerciseLink(exerciseId);
  return (
    <SceneCard
      {...linkProps}
      subject={exerciseId}
      variant={variant}
      style={variant === 'tile' && styles.tile}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: TILE_HEIGHT },
});
