import { render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { App } from '../../src/App';
import { AppLauncher } from '../../src/AppLauncher';
import { AppProviders } from '../../src/components/layout/AppProviders';
import { OverlayHost } from '../../src/components/overlays/OverlayHost';
import type { Runtime } from '../../src/playback/Runtime';
import type { FakeServices } from '../fakes/createFakeServices';
import { createTestServices, type TestOptions } from './createTestServices';
import { advanceTimers } from './interactions';

interface RenderOptions extends TestOptions {
  /** Services that the test has prepared, in place of the other options. */
  services?: FakeServices;
}

function getRuntime(launcher: AppLauncher): Runtime {
  const launch = launcher.launchApp();
  if (launch.status !== 'ready') {
    throw new Error(`Failed to launch: cause "${launch.cause}"`);
  }
  return launch.runtime;
}

/** Renders the whole app on fakes. Returns its store, playback and fake services. */
export async function renderApp(options: RenderOptions = {}) {
  const services = options.services ?? createTestServices(options);
  const launcher = new AppLauncher(services);
  render(<App launcher={launcher} />);
  await advanceTimers(0);
  return { ...getRuntime(launcher), services, launcher };
}

/** Renders one shared component inside the app's providers, without any screen. */
export async function renderComponent(
  element: ReactElement,
  options?: TestOptions,
) {
  const services = createTestServices(options);
  const runtime = getRuntime(new AppLauncher(services));

  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services} i18n={runtime.i18n} runtime={runtime}>
        <OverlayHost>{children}</OverlayHost>
      </AppProviders>
    );
  }

  render(element, { wrapper: Providers });
  await advanceTimers(0);
  return { ...runtime, services };
}

/** Launches the app again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  return renderApp({ services });
}
