import type { Settings } from '../domain/schemas/settings';
import type { StateContext } from './StateContext';

export function updateSettings(
  { store }: StateContext,
  changes: Partial<Settings>,
): void {
  store.commitChanges({
    settings: { ...store.getState().settings, ...changes },
  });
}
