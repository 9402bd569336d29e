import type { ReminderKind } from '../src/domain/schemas/reminder';
import type {
  NotificationPermission,
  ReminderContent,
  ReminderScheduler,
} from '../src/services/ReminderScheduler';
import { ListenerSet } from './fakes/ListenerSet';

export class FakeScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system's permission prompt. */
  promptResponse: NotificationPermission = 'granted';
  /** Makes `schedule` reject. */
  shouldFail = false;
  settingsOpenCount = 0;
  readonly scheduledReminders = new Map<
    ReminderKind,
    ReminderContent & { time: string }
  >();
  private readonly pressListeners = new ListenerSet<[ReminderKind]>();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResponse;
    }
    return this.permission;
  }

  async schedule(kind: ReminderKind, time: string, content: ReminderContent) {
    if (this.shouldFail) {
      throw new Error(`Failed to schedule kind "${kind}"`);
    }
    this.scheduledReminders.set(kind, { time, ...content });
  }

  async cancel(kind: ReminderKind) {
    this.scheduledReminders.delete(kind);
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }

  addPressListener(listener: (kind: ReminderKind) => void) {
    return this.pressListeners.add(listener);
  }

  pressReminder(kind: ReminderKind) {
    this.pressListeners.emit(kind);
  }
}
