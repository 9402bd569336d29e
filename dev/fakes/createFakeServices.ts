import { createElement } from 'react';
import type { LanguageCode } from '../../src/domain/language';
import type { DateTimePicker } from '../../src/services/DateTimePicker';
import type { Services } from '../../src/services/Services';
import { createFakeAudioServices } from '../audio/createFakeAudioServices';
import { FakeBilling } from '../FakeBilling';
import { FakeScheduler } from '../FakeScheduler';
import { createSeededRandom } from './createSeededRandom';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeFileService } from './FakeFileService';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocalization } from './FakeLocalization';
import { fakeLogger } from './fakeLogger';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePdfExporter } from './FakePdfExporter';
import { FakeScreenWakeLock } from './FakeScreenWakeLock';
import { FakeSystemLinks } from './FakeSystemLinks';

/** Renders a host element that keeps the picker's props, so a test can fire their events. */
const fakeDateTimePicker: DateTimePicker = {
  presentation: 'dialog',
  Component: props =>
    createElement('DateTimePicker', { ...props, testID: 'date-time-picker' }),
};

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(deviceLanguage: LanguageCode = 'en') {
  const clock = new FakeClock();
  return {
    ...createFakeAudioServices(clock),
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(clock),
    clock,
    dateTimePicker: fakeDateTimePicker,
    files: new FakeFileService(),
    haptics: new FakeHaptics(),
    keyValueStores: [new FakeKeyValueStore(), new FakeKeyValueStore()] as const,
    localization: new FakeLocalization(deviceLanguage),
    logger: fakeLogger,
    network: new FakeNetworkMonitor(),
    pdfExporter: new FakePdfExporter(),
    random: createSeededRandom(1),
    reminderScheduler: new FakeScheduler(),
    screenWakeLock: new FakeScreenWakeLock(),
    systemLinks: new FakeSystemLinks(),
  } satisfies Services;
}
