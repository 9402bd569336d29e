import { useStore } from 'zustand';
import type { ReminderKind } from '../domain/schemas/reminder';
import { useRuntime } from './useRuntime';

export function useHasScheduleFailed(kind: ReminderKind): boolean {
  return useStore(useRuntime().reminderFailures, failures => failures[kind]);
}
