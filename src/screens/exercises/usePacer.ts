import { useEffect, useEffectEvent, useState } from 'react';
import {
  getCurrentStep,
  getTotalDurationSec,
  type PacerStep,
} from '../../domain/exercises/pacer';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { useServices } from '../../hooks/useServices';

const TICK_INTERVAL_MS = 1000;

export type Pacer = ReturnType<typeof usePacer>;

/** Runs through `steps` while the screen is visible, and calls `onFinish` after the last one. */
export function usePacer<Step extends PacerStep>(
  steps: readonly Step[],
  onFinish: () => void,
) {
  const { haptics } = useServices();
  const [elapsedSec, setElapsedSec] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const totalSec = getTotalDurationSec(steps);
  const isFinished = elapsedSec >= totalSec;
  const isRunning = useIsScreenVisible() && !isPaused && !isFinished;
  const { step, stepRemainingSec } = getCurrentStep(
    steps,
    Math.min(elapsedSec, totalSec - 1),
  );
  const handleFinish = useEffectEvent(onFinish);
  useScreenWakeLock(isRunning);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const intervalId = setInterval(
      () => setElapsedSec(previousSec => previousSec + 1),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isRunning]);

  // A haptic at each phase lets the user follow with closed eyes.
  useEffect(
    () => haptics.playEffect(step.phase === 'tense' ? 'medium' : 'light'),
    [haptics, step.phase],
  );

  useEffect(() => {
    if (isFinished) {
      haptics.playEffect('success');
      handleFinish();
    }
  }, [haptics, isFinished]);

  return {
    step,
    stepRemainingSec,
    remainingSec: totalSec - elapsedSec,
    progress: elapsedSec / totalSec,
    isPaused,
    isRunning,
    togglePause: () => setIsPaused(!isPaused),
  };
}
