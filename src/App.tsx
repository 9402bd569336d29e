import { useState } from 'react';
import type { AppLauncher } from './AppLauncher';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { AppProviders } from './components/layout/AppProviders';
import { OverlayHost } from './components/overlays/OverlayHost';
import { AppNavigation } from './navigation/AppNavigation';
import { RecoveryScreen } from './screens/backup';

export function App({ launcher }: { launcher: AppLauncher }) {
  const [launch, setLaunch] = useState(() => launcher.launchApp());
  const { services } = launcher;

  return (
    <AppProviders
      services={services}
      i18n={launch.i18n}
      runtime={launch.status === 'ready' ? launch.runtime : null}
    >
      <ErrorBoundary logger={services.logger}>
        {launch.status === 'ready' ? (
          <AppNavigation />
        ) : (
          <OverlayHost>
            <RecoveryScreen
              cause={launch.cause}
              onRecovered={() => setLaunch(launcher.launchApp())}
            />
          </OverlayHost>
        )}
      </ErrorBoundary>
    </AppProviders>
  );
}
