import { useStore } from 'zustand';
import type { MusicImport } from '../domain/music/MusicImport';
import { useRuntime } from './useRuntime';

export function useMusicImport(): MusicImport | null {
  return useStore(useRuntime().musicImportStore);
}
