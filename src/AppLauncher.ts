import type { i18n as I18n } from 'i18next';
import { resolveLanguage, SYSTEM_LOCALE } from './domain/language';
import { createI18n } from './i18n/createI18n';
import { type Runtime, startRuntime } from './playback/Runtime';
import type { Services } from './services/Services';
import { openAppStore, type UnreadableCause } from './state/openAppStore';
import { createStateContext } from './state/StateContext';

type Launch =
  | { status: 'ready'; i18n: I18n; runtime: Runtime }
  | { status: 'unreadable'; i18n: I18n; cause: UnreadableCause };

/**
 * Owns the runtime. The entry point creates one per process, outside the React
 * tree, because Android may destroy the activity and its tree while sound plays.
 */
export class AppLauncher {
  private lastLaunch: Launch | null = null;

  constructor(readonly services: Services) {}

  /** Loads the stored data and starts the runtime, unless an earlier call already has. */
  launchApp(): Launch {
    if (this.lastLaunch?.status !== 'ready') {
      this.lastLaunch = createLaunch(this.services);
    }
    return this.lastLaunch;
  }
}

function createLaunch(services: Services): Launch {
  const { localization } = services;
  const result = openAppStore(services);
  const locale =
    result.status === 'ready'
      ? result.store.getState().profile.locale
      : SYSTEM_LOCALE;
  const i18n = createI18n(
    resolveLanguage(locale, localization.getDeviceLanguage()),
    localization.getRegionCode(),
  );
  if (result.status === 'unreadable') {
    return { ...result, i18n };
  }
  const context = createStateContext(result.store, services, i18n);
  return { status: 'ready', i18n, runtime: startRuntime(context) };
}
