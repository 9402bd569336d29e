import type { i18n as I18n } from 'i18next';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Services } from '../services/Services';
import type { AppStore } from './AppStore';

/** The first parameter of every action. */
export interface StateContext {
  store: AppStore;
  services: Services;
  i18n: I18n;
  /** Requests are numbered when they start, because replies can arrive in any order. */
  entitlementRequests: { lastStartedNumber: number; lastSavedNumber: number };
  /** Runs scheduler calls in sequence, so a slow `schedule` cannot undo a later `cancel`. */
  enqueueReminderTask: LimitFunction;
}

export function createStateContext(
  store: AppStore,
  services: Services,
  i18n: I18n,
): StateContext {
  return {
    store,
    services,
    i18n,
    entitlementRequests: { lastStartedNumber: 0, lastSavedNumber: 0 },
    enqueueReminderTask: pLimit(1),
  };
}
