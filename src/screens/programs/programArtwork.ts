import type { ProgramId } from '../../domain/schemas/program';
import type { ArtworkSubject } from '../../theme/artwork';

export const PROGRAM_SUBJECTS: Record<ProgramId, ArtworkSubject> = {
  sleepReset: 'sleep',
  habituation: 'relief',
  focus: 'focus',
};
