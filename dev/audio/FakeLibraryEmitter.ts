import { EventEmitter } from 'node:events';
import type { AudioEventSubscription } from 'react-native-audio-api';

/** The event emitter behind react-native-audio-api's managers. */
export class FakeLibraryEmitter {
  private readonly emitter = new EventEmitter();

  addListener = <Event>(
    eventName: string,
    listener: (event: Event) => void,
  ) => {
    this.emitter.on(eventName, listener);
    const remove = () => {
      this.emitter.off(eventName, listener);
    };
    return { remove } as AudioEventSubscription;
  };

  emit(eventName: string, event: object = {}) {
    this.emitter.emit(eventName, event);
  }
}
