import type {
  AudioSession,
  AudioSessionEvent,
} from '../../src/services/AudioSession';
import { ListenerSet } from '../fakes/ListenerSet';

export class FakeAudioSession implements AudioSession {
  state: 'inactive' | 'exclusive' | 'mixing' = 'inactive';
  private readonly listeners = new ListenerSet<[AudioSessionEvent]>();

  async activate(shouldMixWithOtherAudio: boolean) {
    this.state = shouldMixWithOtherAudio ? 'mixing' : 'exclusive';
  }

  async deactivate() {
    this.state = 'inactive';
  }

  addEventListener(listener: (event: AudioSessionEvent) => void) {
    return this.listeners.add(listener);
  }

  emitEvent(event: AudioSessionEvent) {
    this.listeners.emit(event);
  }

  beginInterruption() {
    this.emitEvent({ type: 'interruptionBegan' });
  }

  endInterruption({ shouldResume = true } = {}) {
    this.emitEvent({ type: 'interruptionEnded', shouldResume });
  }
}
