import { createRange } from '../../src/utils/math';

/** Also the number of samples in a FLAC frame, so that each frame lasts one second. */
const SAMPLE_RATE = 8192;
const FULL_SCALE = 32_768;

/** The sample value of the file rises by this much each second. */
export const FLAC_STEP = 1 / 128;

type Field = [value: number, bitCount: number];

function convertToBits(fields: Field[]): string {
  return fields
    .map(([value, bitCount]) => value.toString(2).padStart(bitCount, '0'))
    .join('');
}

/** Appends the remainder of the polynomial division of `bits` by `polynomial`. */
function appendCrc(bits: string, polynomial: string): string {
  const remainder = [...(bits + '0'.repeat(polynomial.length - 1))];
  for (const index of createRange(bits.length)) {
    if (remainder[index] === '1') {
      [...polynomial].forEach((bit, offset) => {
        remainder[index + offset] =
          remainder[index + offset] === bit ? '0' : '1';
      });
    }
  }
  return bits + remainder.slice(bits.length).join('');
}

function encodeStreamInfo(totalSampleCount: number): string {
  return convertToBits([
    [0x80, 8], // The last metadata block, of type STREAMINFO
    [34, 24], // Its length in bytes
    [SAMPLE_RATE, 16], // Minimum block size
    [SAMPLE_RATE, 16], // Maximum block size
    [0, 48], // Unknown frame sizes
    [SAMPLE_RATE, 20],
    [0, 3], // One channel
    [15, 5], // 16 bits per sample
    [totalSampleCount, 36],
    [0, 128], // No MD5 checksum
  ]);
}

function encodeFrame(frameIndex: number): string {
  const header = convertToBits([
    [0xfff8, 16], // Sync code
    [0xd0, 8], // 8,192 samples at the rate in STREAMINFO
    [0x08, 8], // One channel of 16 bits
    [frameIndex, 8],
  ]);
  const constantSubframe = convertToBits([
    [0, 8],
    [frameIndex * FLAC_STEP * FULL_SCALE, 16],
  ]);
  return appendCrc(
    appendCrc(header, '100000111') + constantSubframe,
    '11000000000000101',
  );
}

/**
 * Creates a FLAC file of up to 128 s whose samples in second `n` equal `n * FLAC_STEP`.
 * A `declaredSec` of 0 omits the total sample count.
 */
export function createFlacFile(
  durationSec: number,
  declaredSec: number,
): Buffer {
  const bits =
    encodeStreamInfo(declaredSec * SAMPLE_RATE) +
    createRange(durationSec).map(encodeFrame).join('');
  const bytes = createRange(bits.length / 8).map(index =>
    parseInt(bits.slice(8 * index, 8 * index + 8), 2),
  );
  return Buffer.concat([Buffer.from('fLaC'), Buffer.from(bytes)]);
}
