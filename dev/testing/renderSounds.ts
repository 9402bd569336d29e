import { getNoiseSound } from '../../src/playback/playbackSelectors';
import type { ScenarioName } from '../scenarios/createScenarioData';
import { openTab } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app on the Sounds tab. */
export async function renderSounds(scenario: ScenarioName) {
  const app = await renderApp({ scenario });
  await openTab('Sounds');
  return {
    ...app,
    getPlayingSound: () => getNoiseSound(app.playback.stateStore.getState()),
    findPreset: (name: string) =>
      app.store.getState().presets.find(preset => preset.name === name),
  };
}
