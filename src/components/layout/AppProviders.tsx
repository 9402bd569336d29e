import type { i18n as I18n } from 'i18next';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { RuntimeContext } from '../../hooks/useRuntime';
import { ServicesContext } from '../../hooks/useServices';
import type { Runtime } from '../../playback/Runtime';
import type { Services } from '../../services/Services';
import { colors } from '../../theme/colors';
import { paperTheme } from '../../theme/paperTheme';
import { ToastHost } from '../overlays/ToastHost';
import { LocaleProvider } from './LocaleProvider';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  i18n: I18n;
  /** Null while the stored data is unreadable. */
  runtime: Runtime | null;
}

export function AppProviders({
  services,
  i18n,
  runtime,
  children,
}: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={i18n}>
            <LocaleProvider>
              {/* PaperProvider also provides the safe-area insets. */}
              <PaperProvider theme={paperTheme}>
                <ToastHost>{children}</ToastHost>
              </PaperProvider>
            </LocaleProvider>
          </I18nextProvider>
        </RuntimeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
