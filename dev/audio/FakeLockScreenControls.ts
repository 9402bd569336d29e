import type {
  LockScreenCommand,
  LockScreenContent,
  LockScreenControls,
  LockScreenLabels,
} from '../../src/services/LockScreenControls';
import { ListenerSet } from '../fakes/ListenerSet';

export class FakeLockScreenControls implements LockScreenControls {
  /** Null while the controls are hidden. */
  content: LockScreenContent | null = null;
  labels: LockScreenLabels | null = null;
  private readonly listeners = new ListenerSet<[LockScreenCommand]>();

  show(content: LockScreenContent, labels: LockScreenLabels) {
    this.content = content;
    this.labels = labels;
  }

  hide() {
    this.content = null;
  }

  addCommandListener(listener: (command: LockScreenCommand) => void) {
    return this.listeners.add(listener);
  }

  emitCommand(command: LockScreenCommand) {
    this.listeners.emit(command);
  }
}
