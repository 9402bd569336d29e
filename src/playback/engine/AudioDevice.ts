import pLimit from 'p-limit';
import { SoundGraphFactory } from '../../audio/SoundGraphFactory';
import type { AudioOutputContext } from '../../services/AudioOutput';
import { createErrorHandler } from '../../services/Logger';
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
  private isMixingWithOtherAudio = false;
  private readonly enqueueTask = pLimit(1);

  constructor(
    private readonly services: Pick<
      Services,
      'audioOutput' | 'audioSession' | 'logger' | 'random'
    >,
  ) {}

  start(shouldMixWithOtherAudio: boolean): Promise<OpenOutput> {
    return this.enqueueTask(() =>
      this.resumeOutput(shouldMixWithOtherAudio).catch(error => {
        this.services.logger.logError('playback.start', error);
        // A context whose stream has failed never resumes, so retry once on a new one.
        return this.resumeOutput(shouldMixWithOtherAudio);
      }),
    );
  }

  suspend(): void {
    this.enqueueRelease(async () => {
      try {
        await this.output?.context.suspend();
      } catch (error) {
        await this.closeOutput();
        throw error;
      }
    });
  }

  /** Frees every node, including sources whose stop was never rendered. */
  close(): void {
    this.enqueueRelease(() => this.closeOutput());
  }

  releaseSession(): void {
    this.enqueueRelease(() => this.services.audioSession.deactivate());
  }

  private async resumeOutput(
    shouldMixWithOtherAudio: boolean,
  ): Promise<OpenOutput> {
    // A new focus request for each song would cut off a navigation prompt.
    if (
      this.output?.context.isRunning() &&
      shouldMixWithOtherAudio === this.isMixingWithOtherAudio
    ) {
      return this.output;
    }
    try {
      await this.services.audioSession.activate(shouldMixWithOtherAudio);
      this.isMixingWithOtherAudio = shouldMixWithOtherAudio;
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

  private enqueueRelease(task: () => Promise<void>): void {
    this.enqueueTask(task).catch(
      createErrorHandler(this.services.logger, 'playback.release'),
    );
  }
}
