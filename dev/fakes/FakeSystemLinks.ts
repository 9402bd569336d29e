import type { SystemLinks } from '../../src/services/deviceServices';

export class FakeSystemLinks implements SystemLinks {
  /** Each opened URL, or `batterySettings`. */
  readonly openedTargets: string[] = [];
  /** False behaves like a tablet without a dialer or a browser. */
  hasHandlerApp = true;

  async openUrl(url: string) {
    if (!this.hasHandlerApp) {
      throw new Error(`Could not open URL '${url}'`);
    }
    this.openedTargets.push(url);
  }

  openBatterySettings: SystemLinks['openBatterySettings'] = () =>
    this.openUrl('batterySettings');
}
