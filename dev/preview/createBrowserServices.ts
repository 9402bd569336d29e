import { createSystemLogger } from '../../src/platform/createSystemLogger';
import type { Services } from '../../src/services/Services';
import { FakeBilling } from '../FakeBilling';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeScreenWakeLock } from '../fakes/FakeScreenWakeLock';
import { FakeSystemLinks } from '../fakes/FakeSystemLinks';
import { FakeScheduler } from '../FakeScheduler';
import { createBrowserAudioServices } from './audio/createBrowserAudioServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserFileService } from './BrowserFileService';
import { BrowserLocalization } from './BrowserLocalization';
import { browserPdfExporter } from './browserPdfExporter';
import { createBrowserStores } from './createBrowserStores';
import type { PreviewOptions } from './previewOptions';

export function createBrowserServices(
  options: PreviewOptions,
  clock: Services['clock'],
  restartApp: () => void,
): Services {
  const files = new BrowserFileService();

  const billing = new FakeBilling(clock);
  billing.behavior = options.billing ?? 'succeed';

  const network = new FakeNetworkMonitor();
  network.setIsConnected(options.network !== 'offline');

  const reminderScheduler = new FakeScheduler();
  reminderScheduler.permission =
    options.notifications === 'denied' ? 'denied' : 'granted';
  reminderScheduler.shouldFail = options.notifications === 'fail';

  const systemLinks = new FakeSystemLinks();
  systemLinks.hasHandlerApp = options.links !== 'fail';

  return {
    ...createBrowserAudioServices(
      path => files.getFileUrl(path),
      options.output ?? 'headphones',
    ),
    appLifecycle: new FakeAppLifecycle(),
    billing,
    clock,
    dateTimePicker: {
      presentation: 'inline',
      Component: BrowserDateTimePicker,
    },
    files,
    haptics: new FakeHaptics(),
    keyValueStores: createBrowserStores(options, billing, clock.getNow()),
    localization: new BrowserLocalization(options, restartApp),
    logger: createSystemLogger(console),
    network,
    pdfExporter: browserPdfExporter,
    random: Math.random,
    reminderScheduler,
    screenWakeLock: new FakeScreenWakeLock(),
    systemLinks,
  };
}
