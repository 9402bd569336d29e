import type { StateContext } from './StateContext';

export function setLocale({ store }: StateContext, locale: string): void {
  store.commitChanges({ profile: { ...store.getState().profile, locale } });
}
