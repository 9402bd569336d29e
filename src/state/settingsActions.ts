import type { Settings } from '../domain/schemas/settings';
import { capStoredVolumes } from '../domain/sound/origins';
import type { StateContext } from './StateContext';

export function updateSettings(
  { store }: StateContext,
  changes: Partial<Settings>,
): void {
  store.applySettings({ ...store.getState().settings, ...changes });
}

/** Also lowers the stored volumes when it lifts the cap, because a slider would then show more than plays. */
export function setVolumeCapEnabled(
  context: StateContext,
  isVolumeCapEnabled: boolean,
): void {
  const { settings } = context.store.getState();
  updateSettings(context, {
    ...capStoredVolumes({ ...settings, isVolumeCapEnabled: true }),
    isVolumeCapEnabled,
  });
}

export function setLocale({ store }: StateContext, locale: string): void {
  store.commitChanges({ profile: { ...store.getState().profile, locale } });
}
