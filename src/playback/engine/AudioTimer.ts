import type {
  AudioNodeFactory,
  SourceNode,
} from '../../services/AudioNodeFactory';

/**
 * A timeout on the audio clock, implemented as a silent source that ends on
 * time. JavaScript timers stop on a locked Android phone; audio events do not.
 */
export class AudioTimer {
  /** Includes canceled sources whose stop has not been rendered yet. */
  private readonly connectedSources = new Set<SourceNode>();
  private pendingSource: SourceNode | null = null;

  constructor(private readonly nodeFactory: AudioNodeFactory) {}

  /** Replaces the pending callback, if any. */
  schedule(timeSec: number, callback: () => void): void {
    this.cancel();
    const source = this.nodeFactory.createConstantSource();
    source.offset.value = 0;
    source.onEnded = () => {
      this.releaseSource(source);
      if (this.pendingSource === source) {
        this.pendingSource = null;
        callback();
      }
    };
    source.connect(this.nodeFactory.destination);
    source.start(this.nodeFactory.currentTime);
    source.stop(timeSec);
    this.connectedSources.add(source);
    this.pendingSource = source;
  }

  /** The source stays connected until its stop is rendered; only then is it freed. */
  cancel(): void {
    this.pendingSource?.stop(this.nodeFactory.currentTime);
    this.pendingSource = null;
  }

  /** Cancels without waiting for the context to render. */
  disconnect(): void {
    this.pendingSource = null;
    this.connectedSources.forEach(source => this.releaseSource(source));
  }

  private releaseSource(source: SourceNode): void {
    source.onEnded = null;
    source.disconnect();
    this.connectedSources.delete(source);
  }
}
