import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { measureLevelDb } from '../../dev/testing/audio/levels';
import {
  deinterleaveStereo,
  type Signal,
  sliceSignal,
} from '../../dev/testing/audio/Signal';

const SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;
/** The 2 s fade-in follows a 50 ms hold. */
const FADE_IN_MIDPOINT_SEC = 1.05;

const outputDirectory = mkdtempSync(join(tmpdir(), 'render-audio-'));
const outputPath = join(outputDirectory, 'output.wav');

function runRenderAudio(args: string[]) {
  return spawnSync(
    process.execPath,
    [
      '--import=tsx',
      'scripts/renderAudio.ts',
      `--output=${outputPath}`,
      ...args,
    ],
    { encoding: 'utf8' },
  );
}

function decodeWav(file: Buffer) {
  const interleaved = new Float32Array(
    new Uint8Array(file).buffer,
    WAV_HEADER_BYTES,
  );
  return deinterleaveStereo(interleaved, SAMPLE_RATE);
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('rendering white noise with a two-minute timer', () => {
  let file: Buffer;
  let left: Signal;

  function measureRelativeLevelDb(timeSec: number): number {
    const window = sliceSignal(left, timeSec - 0.1, timeSec + 0.1);
    return measureLevelDb(window) - measureLevelDb(sliceSignal(left, 10, 50));
  }

  beforeAll(() => {
    runRenderAudio([
      '--preset-json={"noiseType":"white","timerMin":2}',
      '--duration-sec=121',
      `--sample-rate=${SAMPLE_RATE}`,
    ]);
    file = readFileSync(outputPath);
    left = decodeWav(file).left;
  });

  it('writes 32-bit float stereo of the requested length', () => {
    expect({
      formatTag: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRate: file.readUInt32LE(24),
      bitDepth: file.readUInt16LE(34),
      durationSec: left.samples.length / SAMPLE_RATE,
    }).toEqual({
      formatTag: 3,
      channelCount: 2,
      sampleRate: 16_000,
      bitDepth: 32,
      durationSec: 121,
    });
  });

  it('is at half amplitude halfway through the fade-in', () => {
    expect(measureRelativeLevelDb(FADE_IN_MIDPOINT_SEC)).toBeCloseTo(-6, 0);
  });

  it('is at half amplitude 30 s before the timer ends', () => {
    expect(measureRelativeLevelDb(90)).toBeCloseTo(-6, 0);
  });
});

it('renders a mix with every layer and shape field', () => {
  const preset = {
    noiseType: 'notched',
    notchBase: 'pink',
    bassDb: -6,
    trebleDb: 3,
    balance: 0.5,
    ambience: 'stream',
    extraLayers: [{ ambience: 'crickets', ambienceVolume: 0.2 }],
    binaural: 'relax',
    binauralVolume: 0.2,
  };

  runRenderAudio([
    `--preset-json=${JSON.stringify(preset)}`,
    '--duration-sec=4',
    `--sample-rate=${SAMPLE_RATE}`,
  ]);

  const { left, right } = decodeWav(readFileSync(outputPath));
  expect(measureLevelDb(left) - measureLevelDb(right)).toBeCloseTo(-6, 0);
});

it.each([
  ['--preset-json={', 'SyntaxError'],
  ['--preset-json={"centerHz":20}', 'centerHz'],
  ['--duration-sec=0', 'at ["duration-sec"]'],
])('rejects %s and names the cause', (argument, expectedMessage) => {
  expect(runRenderAudio([argument])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
