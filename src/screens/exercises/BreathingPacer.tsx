import { useTranslation } from 'react-i18next';
import {
  type BreathingDurationMin,
  createBreathingSteps,
  getBreathCount,
} from '../../domain/exercises/breathing';
import { PacerView } from './PacerView';
import { usePacer } from './usePacer';

interface BreathingPacerProps {
  durationMin: BreathingDurationMin;
  onFinish(): void;
}

/** A whole screen in the current palette. It needs no Premium and saves nothing. */
export function BreathingPacer({ durationMin, onFinish }: BreathingPacerProps) {
  const { t } = useTranslation();
  const pacer = usePacer(createBreathingSteps(durationMin), onFinish);
  const { cueId, breathNumber } = pacer.step;
  return (
    <PacerView
      exerciseId="relaxedBreathing"
      pacer={pacer}
      caption={t(`exercises.breathing.cue.${cueId}`)}
      progressText={t('exercises.breathing.progress', {
        breathNumber,
        breathCount: getBreathCount(durationMin),
      })}
      onFinish={onFinish}
    />
  );
}
