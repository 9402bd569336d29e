import type { Page } from '@playwright/test';

declare global {
  interface Window {
    outputAnalyser?: AnalyserNode;
  }
}

/** Copies everything that reaches the speakers into an analyser. Call it before the page loads. */
export async function attachOutputAnalyser(page: Page) {
  await page.addInitScript(() => {
    AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
      apply(connect, node: AudioNode, args: unknown[]) {
        if (args[0] instanceof AudioDestinationNode) {
          window.outputAnalyser ??= new AnalyserNode(node.context, {
            fftSize: 16_384,
            smoothingTimeConstant: 0,
          });
          node.connect(window.outputAnalyser);
        }
        return Reflect.apply(connect, node, args);
      },
    });
  });
}

/** Returns the output's current mean level per FFT bin from `lowHz` to `highHz`, in dBFS. */
export function measureBandLevelDb(
  page: Page,
  band: { lowHz: number; highHz: number },
): Promise<number> {
  return page.evaluate(({ lowHz, highHz }) => {
    const analyser = window.outputAnalyser;
    if (analyser?.context.state !== 'running') {
      return -Infinity;
    }
    const levelsDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levelsDb);
    const binWidthHz = analyser.context.sampleRate / analyser.fftSize;
    const bandLevelsDb = levelsDb.subarray(
      Math.ceil(lowHz / binWidthHz),
      Math.floor(highHz / binWidthHz),
    );
    const power = bandLevelsDb.reduce(
      (sum, levelDb) => sum + 10 ** (levelDb / 10),
      0,
    );
    return 10 * Math.log10(power / bandLevelsDb.length);
  }, band);
}
