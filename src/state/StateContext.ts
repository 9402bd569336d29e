import type { i18n as I18n } from 'i18next';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MusicImport } from '../domain/music/MusicImport';
import type { ReminderKind } from '../domain/schemas/reminder';
import type { Services } from '../services/Services';
import type { AppStore } from './AppStore';
import type { BillingResult } from './entitlementActions';

/** The first parameter of every action. */
export interface StateContext {
  store: AppStore;
  services: Services;
  i18n: I18n;
  /** Requests are numbered when they start, because replies can arrive in any order. */
  entitlementRequests: { lastStartedNumber: number; lastSavedNumber: number };
  /** An open purchase outlives the Paywall that started it. */
  purchaseRequest: { openResult: Promise<BillingResult> | null };
  /** Runs scheduler calls in sequence, so a slow `schedule` cannot undo a later `cancel`. */
  enqueueReminderTask: LimitFunction;
  /** Whether the last scheduler call for each kind failed. Every launch repeats those calls. */
  reminderFailures: StoreApi<Record<ReminderKind, boolean>>;
  /** The running import of music, or its result until that is dismissed. */
  musicImportStore: StoreApi<MusicImport | null>;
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
    purchaseRequest: { openResult: null },
    enqueueReminderTask: pLimit(1),
    reminderFailures: createStore<Record<ReminderKind, boolean>>(() => ({
      bedtime: false,
      streak: false,
    })),
    musicImportStore: createStore<MusicImport | null>(() => null),
  };
}
