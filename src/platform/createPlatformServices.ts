import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as notifeeLibrary from '@notifee/react-native';
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, I18nManager, Linking, Platform } from 'react-native';
import { trigger as triggerFeedback } from 'react-native-haptic-feedback';
import { generatePDF } from 'react-native-html-to-pdf';
import * as localize from 'react-native-localize';
import { createMMKV } from 'react-native-mmkv';
import Restart from 'react-native-restart';
import share from 'react-native-share';
import type { Services } from '../services/Services';
import { createPlatformAudioServices } from './audio/createPlatformAudioServices';
import { createBillingService } from './billing/createBillingService';
import { NativeStoreBilling } from './billing/NativeStoreBilling';
import { createAppLifecycle } from './createAppLifecycle';
import { createHaptics } from './createHaptics';
import { createKeyValueStores } from './createKeyValueStores';
import { createLocalization } from './createLocalization';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createSystemLogger } from './createSystemLogger';
import { createAndroidDateTimePicker } from './dateTimePicker/createAndroidDateTimePicker';
import { createIosDateTimePicker } from './dateTimePicker/createIosDateTimePicker';
import { createFileService } from './files/createFileService';
import { createPdfExporter } from './files/createPdfExporter';
import { createReminderScheduler } from './reminders/createReminderScheduler';
import { systemClock } from './systemClock';

/** Call once, while the entry file loads: the adapters register process-wide handlers. */
export function createPlatformServices(): Services {
  const isAndroid = Platform.OS === 'android';
  const logger = createSystemLogger(console);
  const files = createFileService({
    fileSystem,
    documentPicker,
    share,
    isAndroid,
  });

  return {
    ...createPlatformAudioServices(logger),
    appLifecycle: createAppLifecycle(AppState),
    billing: createBillingService(NativeStoreBilling, systemClock),
    clock: systemClock,
    dateTimePicker: isAndroid
      ? createAndroidDateTimePicker(DateTimePickerAndroid, logger)
      : createIosDateTimePicker(NativeDateTimePicker),
    files,
    haptics: createHaptics(triggerFeedback),
    keyValueStores: createKeyValueStores(createMMKV, fileSystem, logger),
    localization: createLocalization({
      localize,
      i18nManager: I18nManager,
      restartApp: () => Restart.restart(),
    }),
    logger,
    network: createNetworkMonitor(NetInfo),
    pdfExporter: createPdfExporter({
      // Metro loads an import at its first use. This one creates a WKWebView, which would delay launch.
      convertHtml: options => generatePDF(options),
      fileSystem,
      files,
      logger,
    }),
    random: Math.random,
    reminderScheduler: createReminderScheduler({
      notifeeLibrary,
      clock: systemClock,
      logger,
      openSystemSettings: () =>
        isAndroid
          ? notifeeLibrary.default.openNotificationSettings()
          : Linking.openSettings(),
    }),
    screenWakeLock: {
      acquire: activateKeepAwake,
      release: deactivateKeepAwake,
    },
    systemLinks: {
      openUrl: url => Linking.openURL(url),
      openBatterySettings: isAndroid
        ? () =>
            Linking.sendIntent(
              'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
            )
        : null,
    },
  };
}
