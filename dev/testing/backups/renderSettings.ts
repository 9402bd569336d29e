import { createRequest } from '../../audio/playbackFixtures';
import { createTestServices, type TestOptions } from '../createTestServices';
import { advancePlayback, openMoreItem, runAndRender } from '../interactions';
import { renderApp } from '../renderApp';

export async function renderSettings(options: TestOptions = {}) {
  const services = createTestServices({
    scenario: 'newSubscriber',
    ...options,
  });
  services.reminderScheduler.permission = 'granted';
  const app = await renderApp({ services });
  await openMoreItem('Settings');
  return app;
}

export async function renderSettingsWhilePlaying() {
  const app = await renderSettings();
  await runAndRender(() => app.playback.play(createRequest()));
  await advancePlayback(app.services, 30);
  return app;
}
