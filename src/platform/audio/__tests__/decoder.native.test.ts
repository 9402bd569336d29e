import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encode } from 'wav-encoder';
import { NativeAudioContext } from '../../../../dev/nativeAudio/NativeAudioContext';
import { measurePeak } from '../../../../dev/testing/audio/levels';
import {
  getCentroidHz,
  measureSpectrum,
} from '../../../../dev/testing/audio/spectrum';

const directoryPath = mkdtempSync(join(tmpdir(), 'sotto-decoder-'));
afterAll(() => rmSync(directoryPath, { recursive: true }));

function renderFile(fileName: string, contents: Buffer) {
  const path = join(directoryPath, fileName);
  writeFileSync(path, contents);
  const context = new NativeAudioContext();
  const fileSource = context.createFileSource(path);
  context.createMediaElementSource(fileSource).connect(context.destination);
  fileSource.start(0);
  context.advanceTime(1);
  return context.renderAudio().left;
}

it('plays a WAV file at its pitch', () => {
  const samples = Float32Array.from(
    { length: 96_000 },
    (_, index) => 0.5 * Math.sin((2 * Math.PI * 1000 * index) / 48_000),
  );
  const contents = Buffer.from(
    encode.sync({ sampleRate: 48_000, channelData: [samples] }),
  );

  expect(
    getCentroidHz(measureSpectrum(renderFile('tone.wav', contents))),
  ).toBeCloseTo(1000, -1);
});

it('outputs silence for an unsupported file instead of aborting', () => {
  expect(measurePeak(renderFile('text.mp3', Buffer.from('not audio')))).toBe(0);
});
