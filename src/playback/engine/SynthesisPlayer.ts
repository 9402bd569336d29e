import type { EarGains } from '../../domain/hearing/earGains';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { SynthesizedSource } from '../PlaybackState';
import { isLouderNoise } from '../sourceVolume';
import type { OpenOutput } from './AudioDevice';
import { Fader } from './Fader';
import type { SourcePlayer } from './Player';
import { createVoice, type Voice } from './Voice';

const CROSSFADE_SEC = 0.2;
/** A crossfade to a louder sound takes as long as any other rise in volume. */
const RISING_CROSSFADE_SEC = 1;

interface Channel {
  voice: Voice;
  fader: Fader;
}

/**
 * Plays noise and tones. At most two graphs exist: a change that needs a third
 * waits for the running crossfade, and only the latest waiting change is built.
 * Crossfades are linear, so the sum never peaks above either sound.
 */
export class SynthesisPlayer implements SourcePlayer {
  private current: Channel;
  private outgoing: Channel | null = null;
  private pendingUpdate: (() => void) | null = null;

  constructor(
    private readonly output: OpenOutput,
    private readonly destination: AudioNode,
    private source: SynthesizedSource,
    earGains: EarGains,
  ) {
    this.current = this.startChannel(source, earGains, 1);
  }

  update(source: SynthesizedSource, earGains: EarGains): void {
    this.pendingUpdate = null;
    if (this.current.voice.tryUpdate(source, earGains)) {
      this.source = source;
      return;
    }
    if (this.outgoing) {
      this.pendingUpdate = () => this.update(source, earGains);
    } else {
      const durationSec = isLouderNoise(source, this.source)
        ? RISING_CROSSFADE_SEC
        : CROSSFADE_SEC;
      this.crossfadeTo(this.startChannel(source, earGains, 0), durationSec);
      this.source = source;
    }
  }

  stop(timeSec: number): void {
    this.pendingUpdate = null;
    this.current.voice.graph.stop(timeSec, () => {});
  }

  disconnect(): void {
    this.disconnectOutgoing();
    disconnectChannel(this.current);
  }

  private startChannel(
    source: SynthesizedSource,
    earGains: EarGains,
    initialGain: number,
  ): Channel {
    const { context, graphFactory } = this.output;
    const voice = createVoice(graphFactory, source, earGains);
    const fader = new Fader(context, this.destination, initialGain);
    voice.graph.output.connect(fader.input);
    voice.graph.start(context.currentTime);
    return { voice, fader };
  }

  private crossfadeTo(incoming: Channel, durationSec: number): void {
    this.outgoing = this.current;
    this.current = incoming;
    const endTimeSec = this.outgoing.fader.rampTo(0, durationSec);
    incoming.fader.rampTo(1, durationSec);
    this.outgoing.voice.graph.stop(endTimeSec, () => {
      this.disconnectOutgoing();
      this.pendingUpdate?.();
    });
  }

  private disconnectOutgoing(): void {
    if (this.outgoing) {
      disconnectChannel(this.outgoing);
      this.outgoing = null;
    }
  }
}

function disconnectChannel({ voice, fader }: Channel): void {
  fader.disconnect();
  voice.graph.disconnect();
}
