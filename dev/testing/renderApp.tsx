import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { launchApp } from '../../src/launchApp';
import type { FakeServices } from '../fakes/createFakeServices';
import { createTestServices, type TestOptions } from './createTestServices';
import { advanceTimers } from './interactions';

interface RenderOptions extends TestOptions {
  /** Services that the test has prepared, in place of the other options. */
  services?: FakeServices;
}

/** Renders the whole app on fakes. Returns its store, playback and fake services. */
export async function renderApp(options: RenderOptions = {}) {
  const services = options.services ?? createTestServices(options);
  render(<App services={services} />);
  await advanceTimers(0);
  const launch = launchApp(services);
  if (launch.status !== 'ready') {
    throw new Error(`Failed to launch: cause "${launch.cause}"`);
  }
  return { ...launch.runtime, services };
}

/** Launches the app again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  return renderApp({ services: { ...services } });
}
