import type { i18n as I18n } from 'i18next';
import { resolveLanguage, SYSTEM_LOCALE } from './domain/language';
import type { Runtime } from './hooks/useRuntime';
import { createI18n } from './i18n/createI18n';
import { createPlayback } from './playback/createPlayback';
import { startSelectionSync } from './playback/selectionPlayback';
import { startMusicPitchSync } from './playback/startMusicPitchSync';
import type { Services } from './services/Services';
import { openAppStore, type UnreadableCause } from './state/openAppStore';
import { startEntitlementSync } from './state/startEntitlementSync';
import { startLanguageSync } from './state/startLanguageSync';
import { startReminderSync } from './state/startReminderSync';
import type { StateContext } from './state/StateContext';

type Launch =
  | { status: 'ready'; i18n: I18n; runtime: Runtime }
  | { status: 'unreadable'; i18n: I18n; cause: UnreadableCause };

// Android may destroy the activity, and the React tree with it, while sound
// plays. The next tree must attach to the same runtime, not start a second one.
const readyLaunches = new WeakMap<Services, Launch>();

/** Loads the stored data and starts the runtime, at most once per `services`. */
export function launchApp(services: Services): Launch {
  const launch = readyLaunches.get(services) ?? createLaunch(services);
  if (launch.status === 'ready') {
    readyLaunches.set(services, launch);
  }
  return launch;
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
  return {
    status: 'ready',
    i18n,
    runtime: startRuntime({ store: result.store, services, i18n }),
  };
}

function startRuntime(context: StateContext): Runtime {
  startLanguageSync(context);
  startEntitlementSync(context);
  startReminderSync(context);
  // An exported file stays until the next launch, so that the receiving app can read it.
  context.services.files.clearDirectory('transfer').catch(() => {
    // The next launch tries again.
  });
  const runtime = { ...context, playback: createPlayback(context) };
  startSelectionSync(runtime);
  startMusicPitchSync(runtime);
  return runtime;
}
