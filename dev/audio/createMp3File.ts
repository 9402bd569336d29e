/** MPEG-1 Layer III, 32 kbit/s, 48 kHz, stereo. */
const FRAME_HEADER = 0xfffb1400;
const FRAME_BYTES = 96;
const FRAME_SEC = 0.024;
const XING_OFFSET = 36;
const XING_FRAME_COUNT_FLAG = 1;
/** An ID3v2.3 tag with 256 bytes of padding. Its size has 7 bits per byte. */
const ID3_TAG = Buffer.concat([
  Buffer.from('ID3'),
  Buffer.from([3, 0, 0, 0, 0, 2, 0]),
  Buffer.alloc(256),
]);

function createSilentFrame(): Buffer {
  const frame = Buffer.alloc(FRAME_BYTES);
  frame.writeUInt32BE(FRAME_HEADER);
  return frame;
}

/** Creates a silent MP3 file. A `declaredSec` of 0 omits the Xing header. */
export function createMp3File(
  durationSec: number,
  declaredSec: number,
): Buffer {
  const firstFrame = createSilentFrame();
  if (declaredSec > 0) {
    firstFrame.write('Xing', XING_OFFSET);
    firstFrame.writeUInt32BE(XING_FRAME_COUNT_FLAG, XING_OFFSET + 4);
    firstFrame.writeUInt32BE(
      Math.round(declaredSec / FRAME_SEC),
      XING_OFFSET + 8,
    );
  }
  const frames = Array.from(
    { length: Math.round(durationSec / FRAME_SEC) },
    createSilentFrame,
  );
  return Buffer.concat([ID3_TAG, firstFrame, ...frames]);
}
