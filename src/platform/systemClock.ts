import { millisecondsInMinute } from 'date-fns/constants';
import type { Clock } from '../services/deviceServices';

export const systemClock: Clock = {
  getNow: () => new Date(),
  addTickListener(listener) {
    let timeout: ReturnType<typeof setTimeout>;

    function scheduleTick() {
      const delayMs =
        millisecondsInMinute - (Date.now() % millisecondsInMinute);
      timeout = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    }

    scheduleTick();
    return () => clearTimeout(timeout);
  },
};
