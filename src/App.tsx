import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { TouchGuard } from './components/layout/TouchGuard';
import { OverlayHost } from './components/overlays/OverlayHost';
import { ToastHost } from './components/overlays/ToastHost';
import { RuntimeContext } from './hooks/useRuntime';
import { ServicesContext } from './hooks/useServices';
import { launchApp } from './launchApp';
import { AppNavigation } from './navigation/AppNavigation';
import { RecoveryScreen } from './screens/backup';
import type { Services } from './services/Services';
import { colors } from './theme/colors';
import { paperTheme } from './theme/paperTheme';

export function App({ services }: { services: Services }) {
  const [launch, setLaunch] = useState(() => launchApp(services));

  const content =
    launch.status === 'ready' ? (
      <RuntimeContext value={launch.runtime}>
        <AppNavigation />
      </RuntimeContext>
    ) : (
      <OverlayHost>
        <RecoveryScreen
          cause={launch.cause}
          onRecovered={() => setLaunch(launchApp(services))}
        />
      </OverlayHost>
    );

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={launch.i18n}>
          {/* PaperProvider also provides the safe-area insets. */}
          <PaperProvider theme={paperTheme}>
            <StatusBar barStyle="light-content" />
            <TouchGuard>
              <ErrorBoundary>{content}</ErrorBoundary>
            </TouchGuard>
            <ToastHost />
          </PaperProvider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
