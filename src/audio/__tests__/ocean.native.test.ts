import { renderNativeNoise } from '../../../dev/nativeAudio/renderNative';
import {
  calculateSpread,
  measureEnvelopeDb,
} from '../../../dev/testing/audio/levels';
import { STANDARD_SAMPLE_RATES } from '../../../dev/testing/audio/renderGraphs';
import {
  type Signal,
  sliceSignal,
  type StereoSignal,
} from '../../../dev/testing/audio/Signal';
import {
  getCentroidHz,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';
import { calculateMean } from '../../utils/math';

const WINDOW_SEC = 0.5;
const CREST_RADIUS_WINDOWS = 12;

interface Wave {
  crestTimeSec: number;
  /** The envelope from the crest until before the next wave rises. */
  decayDb: number[];
}

function findWaves(signal: Signal): Wave[] {
  const envelopeDb = measureEnvelopeDb(signal, WINDOW_SEC);
  return envelopeDb.flatMap((levelDb, index) => {
    const riseDb = envelopeDb.slice(
      Math.max(index - CREST_RADIUS_WINDOWS, 0),
      index,
    );
    const decayDb = envelopeDb.slice(index, index + CREST_RADIUS_WINDOWS);
    const isComplete =
      riseDb.length + decayDb.length === 2 * CREST_RADIUS_WINDOWS;
    const isCrest = isComplete && levelDb === Math.max(...riseDb, ...decayDb);
    return isCrest ? { crestTimeSec: (index + 0.5) * WINDOW_SEC, decayDb } : [];
  });
}

function calculateDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? NaN));
}

function sliceSecondAround(signal: Signal, timeSec: number): Signal {
  return sliceSignal(signal, timeSec - 0.5, timeSec + 0.5);
}

describe.each(STANDARD_SAMPLE_RATES)('ocean at %i Hz', sampleRate => {
  let ocean: StereoSignal;
  let waves: Wave[];
  let crestTimesSec: number[];

  beforeAll(() => {
    ocean = renderNativeNoise({ volume: 0, ambience: 'ocean' }, 78, sampleRate);
    waves = findWaves(ocean.left);
    crestTimesSec = waves.map(wave => wave.crestTimeSec);
  });

  it('has a wave about every 10 s', () => {
    expect(calculateMean(calculateDifferences(crestTimesSec))).toBeCloseTo(
      10,
      0,
    );
  });

  it('varies the interval between waves', () => {
    expect(
      calculateSpread(calculateDifferences(crestTimesSec)),
    ).toBeGreaterThan(2);
  });

  it('swells by at least 8 dB with every wave', () => {
    const swellsDb = waves.map(wave => calculateSpread(wave.decayDb));

    expect(Math.min(...swellsDb)).toBeGreaterThan(8);
  });

  it('rises faster than it falls', () => {
    const stepsDb = calculateDifferences(measureEnvelopeDb(ocean.left, 1));

    const meanRiseDb = calculateMean(stepsDb.filter(stepDb => stepDb > 0));
    const meanFallDb = -calculateMean(stepsDb.filter(stepDb => stepDb < 0));
    expect(meanRiseDb / meanFallDb).toBeGreaterThan(1.5);
  });

  it('is brighter at each crest than after it', () => {
    const getBrightnessHz = (timeSec: number) =>
      getCentroidHz(measureSpectrum(sliceSecondAround(ocean.left, timeSec)));

    const ratios = crestTimesSec.map(
      timeSec => getBrightnessHz(timeSec) / getBrightnessHz(timeSec + 5),
    );

    expect(Math.min(...ratios)).toBeGreaterThan(1.5);
  });

  it('never rises by more than 6 dB in half a second', () => {
    const stepsDb = calculateDifferences(
      measureEnvelopeDb(ocean.left, WINDOW_SEC),
    );

    expect(Math.max(...stepsDb)).toBeLessThan(6);
  });
});
