import { SoundGraphFactory } from '../../audio/SoundGraphFactory';
import type { AudioOutputContext } from '../../services/AudioOutput';
import type { Services } from '../../services/Services';

export interface OpenOutput {
  context: AudioOutputContext;
  graphFactory: SoundGraphFactory;
}

/**
 * Owns the audio context and the audio session. Native lifecycle calls run on
 * a thread pool and can complete out of order, so they are queued here.
 */
export class AudioDevice {
  private output: OpenOutput | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<
      Services,
      'audioOutput' | 'audioSession' | 'random'
    >,
  ) {}

  start(shouldMixWithOtherAudio: boolean): Promise<OpenOutput> {
    const resumeOutput = () => this.resumeOutput(shouldMixWithOtherAudio);
    // A context whose stream has failed never resumes, so retry once on a new one.
    return this.enqueueTask(() => resumeOutput().catch(resumeOutput));
  }

  suspend(): void {
    this.enqueueTask(async () =>
      this.output?.context.suspend().catch(() => this.closeOutput()),
    );
  }

  /** Frees every node, including sources whose stop was never rendered. */
  close(): void {
    this.enqueueTask(() => this.closeOutput());
  }

  releaseSession(): void {
    this.enqueueTask(() => this.services.audioSession.deactivate());
  }

  private async resumeOutput(
    shouldMixWithOtherAudio: boolean,
  ): Promise<OpenOutput> {
    try {
      await this.services.audioSession.activate(shouldMixWithOtherAudio);
      this.output ??= this.openOutput();
      await this.output.context.resume();
      return this.output;
    } catch (error) {
      await this.closeOutput();
      throw error;
    }
  }

  private openOutput(): OpenOutput {
    const context = this.services.audioOutput.createContext();
    return {
      context,
      graphFactory: new SoundGraphFactory(context, this.services.random),
    };
  }

  private async closeOutput(): Promise<void> {
    const context = this.output?.context;
    this.output = null;
    await context?.close();
  }

  /** A failed task rejects its own promise only; later tasks still run. */
  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => {});
    return result;
  }
}
