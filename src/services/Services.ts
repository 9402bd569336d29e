import type { RandomSource } from '../utils/random';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioOutput } from './AudioOutput';
import type { AudioRoute } from './AudioRoute';
import type { AudioSession } from './AudioSession';
import type { BillingService } from './BillingService';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { FileService } from './FileService';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { Localization } from './Localization';
import type { LockScreenControls } from './LockScreenControls';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PdfExporter } from './PdfExporter';
import type { ReminderScheduler } from './ReminderScheduler';
import type { ScreenWakeLock } from './ScreenWakeLock';

/** Everything that the app needs from its host. An entry point passes it to `App`. */
export interface Services extends AudioServices {
  appLifecycle: AppLifecycle;
  billing: BillingService;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  files: FileService;
  haptics: Haptics;
  /** Two independent instances that mirror each other. */
  keyValueStores: readonly [KeyValueStore, KeyValueStore];
  localization: Localization;
  network: NetworkMonitor;
  pdfExporter: PdfExporter;
  random: RandomSource;
  reminderScheduler: ReminderScheduler;
  screenWakeLock: ScreenWakeLock;
}

export interface AudioServices {
  audioOutput: AudioOutput;
  audioRoute: AudioRoute;
  audioSession: AudioSession;
  lockScreenControls: LockScreenControls;
}
