import type { Settings } from '../domain/schemas/settings';
import type { StateContext } from './StateContext';

export function updateSettings(
  { store }: StateContext,
  changes: Partial<Settings>,
): void {
  store.applySettings({ ...store.getState().settings, ...changes });
}

export function setLocale({ store }: StateContext, locale: string): void {
  store.commitChanges({ profile: { ...store.getState().profile, locale } });
}
