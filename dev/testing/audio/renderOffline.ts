import { setTimeout } from 'node:timers/promises';
import { OfflineAudioContext } from 'node-web-audio-api';
import type { AudioNodeFactory } from '../../../src/services/AudioNodeFactory';
import { createWebAudioNodeFactory } from '../../audio/createWebAudioNodeFactory';
import type { StereoSignal } from './Signal';

export interface RenderOptions {
  durationSec: number;
  sampleRate?: number;
}

/** Runs `action` when the audio clock reaches `timeSec`; one action per render quantum. */
export type ActionScheduler = (timeSec: number, action: () => void) => void;

/** `suspend` registers on another thread, and fails if rendering has started by then. */
const SUSPEND_REGISTRATION_DELAY_MS = 100;

/** Renders whatever `buildGraph` connects to the destination. */
export async function renderOffline(
  { durationSec, sampleRate = 48_000 }: RenderOptions,
  buildGraph: (
    nodeFactory: AudioNodeFactory,
    scheduleAction: ActionScheduler,
  ) => void,
): Promise<StereoSignal> {
  const frameCount = Math.ceil(durationSec * sampleRate);
  const context = new OfflineAudioContext(2, frameCount, sampleRate);
  const pendingActions: Promise<void>[] = [];
  buildGraph(createWebAudioNodeFactory(context), (timeSec, action) => {
    const suspension = context.suspend(timeSec);
    pendingActions.push(
      suspension.then(action).finally(() => context.resume()),
    );
  });
  if (pendingActions.length > 0) {
    await setTimeout(SUSPEND_REGISTRATION_DELAY_MS);
  }
  const [buffer] = await Promise.all([
    context.startRendering(),
    ...pendingActions,
  ]);
  // The channel data belongs to the native buffer, so it is copied out.
  const readChannel = (channelIndex: number) => ({
    samples: new Float32Array(buffer.getChannelData(channelIndex)),
    sampleRate,
  });
  return { left: readChannel(0), right: readChannel(1) };
}
