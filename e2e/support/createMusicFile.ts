import { encode } from 'wav-encoder';

const SAMPLE_RATE = 8000;
const DURATION_SEC = 90;
const FREQUENCY_HZ = 440;

/** Creates a WAV file of a steady tone. */
export function createMusicFile(name: string) {
  const samples = Float32Array.from(
    { length: SAMPLE_RATE * DURATION_SEC },
    (_, index) =>
      0.5 * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE),
  );
  return {
    name,
    buffer: Buffer.from(
      encode.sync({ sampleRate: SAMPLE_RATE, channelData: [samples] }),
    ),
  };
}
