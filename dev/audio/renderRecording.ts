import { renderOffline } from '../testing/audio/renderOffline';
import type { StereoSignal } from '../testing/audio/Signal';
import type { RecordedCall } from './CallLog';
import { createCallReplayer } from './createCallReplayer';
import type { FakeAudioOutput } from './FakeAudioOutput';

const QUANTUM_FRAME_COUNT = 128;

/** A render quantum lasts 10 ms at this rate, so calls on that grid are replayed exactly on time. */
export const RECORDING_SAMPLE_RATE = 12_800;

/** Renders everything that the latest context of `audioOutput` has played, on a real audio engine. */
export function renderRecording(
  audioOutput: FakeAudioOutput,
): Promise<StereoSignal> {
  const context = audioOutput.contexts.at(-1);
  if (!context) {
    throw new Error('audioOutput has no context: nothing has been played');
  }
  const { sampleRate, currentTime: durationSec, callLog } = context;
  const quantumSec = QUANTUM_FRAME_COUNT / sampleRate;
  const getQuantumIndex = (call: RecordedCall) =>
    Math.round(call.timeSec / quantumSec);

  return renderOffline(
    { durationSec, sampleRate },
    (nodeFactory, scheduleAction) => {
      const replayCall = createCallReplayer(context, nodeFactory);
      for (const quantumIndex of new Set(callLog.calls.map(getQuantumIndex))) {
        const replayQuantum = () =>
          callLog.calls
            .filter(call => getQuantumIndex(call) === quantumIndex)
            .forEach(replayCall);
        if (quantumIndex === 0) {
          replayQuantum();
        } else if ((quantumIndex + 1) * quantumSec < durationSec) {
          // An action's time is rounded up to the next quantum.
          scheduleAction((quantumIndex - 0.5) * quantumSec, replayQuantum);
        }
      }
    },
  );
}
