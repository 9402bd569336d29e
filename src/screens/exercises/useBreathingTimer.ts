import { useEffect, useEffectEvent, useState } from 'react';
import {
  BREATHING_DURATION_SEC,
  type BreathingState,
  getBreathingState,
} from '../../domain/exercises/breathing';

const TICK_INTERVAL_MS = 1000;

/** Advances once a second while `isRunning`, and calls `onFinish` after the last breath. */
export function useBreathingTimer(
  isRunning: boolean,
  onFinish: () => void,
): BreathingState {
  const [elapsedSec, setElapsedSec] = useState(0);
  const isFinished = elapsedSec >= BREATHING_DURATION_SEC;
  const handleFinish = useEffectEvent(onFinish);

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

  useEffect(() => {
    if (isFinished) {
      handleFinish();
    }
  }, [isFinished]);

  return getBreathingState(Math.min(elapsedSec, BREATHING_DURATION_SEC - 1));
}
