import { useShallow } from 'zustand/react/shallow';
import type { ReliefData } from '../../domain/relief/scoredSounds';
import { useAppData } from '../../hooks/useAppData';

export function useReliefData(): ReliefData {
  return useAppData(
    useShallow(({ presets, profile, relief }) => ({
      presets,
      profile,
      relief,
    })),
  );
}
