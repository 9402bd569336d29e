import type { Ear } from '../../domain/schemas/calibration';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { Notch } from '../filters/bandFilters';
import type { PowerSpectrum } from '../filters/PowerSpectrum';
import type { GraphBuilder } from '../GraphBuilder';

export interface AmbienceChannel {
  ear: Ear;
  /** The notch that follows. Pitched ambiences avoid it, so that they stay audible. */
  notch: Notch | null;
}

/** A natural sound. Its long-term spectrum predicts how bass and treble change its loudness. */
export interface Ambience {
  /** Adds the mono signal of one ear. Both ears together are at −28 LUFS. */
  addSignal(builder: GraphBuilder, channel: AmbienceChannel): AudioNode;
  /** The measured levels of its unpitched part, in the octaves from 31 Hz to 16 kHz. */
  octaveLevelsDb: readonly number[];
  /** Returns the spectrum of its pitched part. */
  listPartials?(channel: AmbienceChannel, sampleRate: number): PowerSpectrum;
}
