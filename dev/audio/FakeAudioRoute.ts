import type { AudioRoute } from '../../src/services/AudioSession';
import { ListenerSet } from '../fakes/ListenerSet';
import type { FakeAudioSession } from './FakeAudioSession';

export class FakeAudioRoute implements AudioRoute {
  /** Assigning it changes the route without an event. */
  outputDevice: 'speaker' | 'headphones' = 'speaker';
  private readonly deviceListeners = new ListenerSet();
  private readonly volumeListeners = new ListenerSet();

  constructor(private readonly audioSession: FakeAudioSession) {}

  async hasHeadphones() {
    return this.outputDevice === 'headphones';
  }

  addDeviceChangeListener(listener: () => void) {
    return this.deviceListeners.add(listener);
  }

  addSystemVolumeListener(listener: () => void) {
    return this.volumeListeners.add(listener);
  }

  connectHeadphones() {
    this.outputDevice = 'headphones';
    this.deviceListeners.emit();
  }

  disconnectHeadphones() {
    this.outputDevice = 'speaker';
    this.audioSession.emitEvent({ type: 'headphonesDisconnected' });
    this.deviceListeners.emit();
  }

  changeSystemVolume() {
    this.volumeListeners.emit();
  }
}
