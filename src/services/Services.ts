import type { RandomSource } from '../utils/random';
import type { AudioOutput } from './AudioOutput';
import type { AudioRoute, AudioSession } from './AudioSession';
import type { BillingService } from './BillingService';
import type { DateTimePicker } from './DateTimePicker';
import type {
  AppLifecycle,
  Clock,
  Haptics,
  KeyValueStore,
  NetworkMonitor,
  ScreenWakeLock,
  SystemLinks,
} from './deviceServices';
import type { FileService } from './FileService';
import type { Localization } from './Localization';
import type { LockScreenControls } from './LockScreenControls';
import type { Logger } from './Logger';
import type { PdfExporter } from './PdfExporter';
import type { ReminderScheduler } from './ReminderScheduler';

/** Everything that the app needs from its host. Each entry point supplies its own. */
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
  logger: Logger;
  network: NetworkMonitor;
  pdfExporter: PdfExporter;
  random: RandomSource;
  reminderScheduler: ReminderScheduler;
  screenWakeLock: ScreenWakeLock;
  systemLinks: SystemLinks;
}

export interface AudioServices {
  audioOutput: AudioOutput;
  audioRoute: AudioRoute;
  audioSession: AudioSession;
  lockScreenControls: LockScreenControls;
}
