import type {
  LockScreenCommand,
  LockScreenContent,
  LockScreenControls,
} from '../../src/services/LockScreenControls';
import { ListenerSet } from '../fakes/ListenerSet';

export class FakeLockScreenControls implements LockScreenControls {
  /** Null while the controls are hidden. */
  content: LockScreenContent | null = null;
  private readonly listeners = new ListenerSet<[LockScreenCommand]>();

  show(content: LockScreenContent) {
    this.content = content;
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
