import { startRuntime } from '../../src/playback/Runtime';
import { RECORDING_SAMPLE_RATE } from '../audio/renderRecording';
import { createTestContext } from './createTestContext';
import type { TestOptions } from './createTestServices';

export type TestRuntime = ReturnType<typeof createTestRuntime>;

/** Starts playback and every sync on fakes, without React. */
export function createTestRuntime(options?: TestOptions) {
  const context = createTestContext(options);
  context.services.audioOutput.sampleRate = RECORDING_SAMPLE_RATE;
  return { ...startRuntime(context), services: context.services };
}
