import type { Ear } from '../../domain/schemas/calibration';
import {
  BINAURAL_BEAT_HZ,
  type BinauralType,
} from '../../domain/schemas/sound';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { GraphBuilder } from '../GraphBuilder';

const CARRIER_HZ = 200;
const AMPLITUDE = 0.05;

/** The left ear gets the carrier; the right ear is higher by the beat frequency. */
export function addBinauralTone(
  builder: GraphBuilder,
  binaural: Exclude<BinauralType, 'none'>,
  ear: Ear,
): AudioNode {
  const offsetHz = ear === 'right' ? BINAURAL_BEAT_HZ[binaural] : 0;
  return builder.addSine(CARRIER_HZ + offsetHz, AMPLITUDE).output;
}
