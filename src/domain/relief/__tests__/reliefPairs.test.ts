import { FAKE_NOW } from '../../../../dev/fakes/FakeClock';
import { createScenarioData } from '../../../../dev/scenarios/createScenarioData';
import { createExclusions } from '../../../../dev/testing/createExclusions';
import type { AppData } from '../../schemas/appData';
import { NOISE_TYPES } from '../../schemas/sound';
import { getSoundKey } from '../../sound/soundCatalog';
import { addReliefTrial } from '../relief';
import { proposePairAfterTie, proposeReliefPair } from '../reliefPairs';

const NOW = new Date(FAKE_NOW);
const DATA = { ...createScenarioData('premium', NOW), relief: [] };

function getProposedKeys(changes: Partial<AppData>) {
  return proposeReliefPair({ ...DATA, ...changes })?.map(getSoundKey);
}

describe('proposeReliefPair', () => {
  it('starts with the preset that Quick Relief plays', () => {
    const settings = { ...DATA.settings, lastPresetId: 'preset-0' };

    expect(getProposedKeys({ settings })).toEqual(['preset:preset-0', 'pink']);
  });

  it('skips a ranked preset that has been deleted', () => {
    const relief = addReliefTrial(
      createExclusions('white', 'notched', 'narrowband'),
      { winner: 'preset:deleted', loser: 'pink' },
      NOW,
    );

    expect(getProposedKeys({ relief })).toEqual(['brown', 'pink']);
  });

  it('proposes soundscapes without noise when every noise is excluded', () => {
    const relief = createExclusions(...NOISE_TYPES);

    expect(getProposedKeys({ relief })).toEqual([
      'preset:soundscape.summerNight',
      'preset:soundscape.forestStream',
    ]);
  });
});

describe('proposePairAfterTie', () => {
  it('moves on by one candidate after each tie', () => {
    const data = { ...DATA, presets: [] };
    const secondPair = proposePairAfterTie(data, proposeReliefPair(data)!)!;

    expect(proposePairAfterTie(data, secondPair)?.map(getSoundKey)).toEqual([
      'pink',
      'notched',
    ]);
  });
});
