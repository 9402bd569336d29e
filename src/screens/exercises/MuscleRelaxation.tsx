import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createRelaxationSteps,
  type RelaxationLength,
  type RelaxationStep,
} from '../../domain/exercises/muscleRelaxation';
import { useFormatters } from '../../hooks/useLocale';
import { PacerView } from './PacerView';
import { RelaxationIntro } from './RelaxationIntro';
import { usePacer } from './usePacer';

/** Shows the cautions and the choice of length, then the pacer. */
export function MuscleRelaxation({ onFinish }: { onFinish(): void }) {
  const [length, setLength] = useState<RelaxationLength | null>(null);
  return length === null ? (
    <RelaxationIntro onStart={setLength} />
  ) : (
    <RelaxationPacer length={length} onFinish={onFinish} />
  );
}

function getCaptions(step: RelaxationStep, t: TFunction) {
  const keyPrefix =
    step.phase === 'rest'
      ? (`exercises.relaxation.${step.cueId}` as const)
      : (`exercises.relaxation.group.${step.groupId}` as const);
  return {
    captionTitle: t(`${keyPrefix}.title`),
    caption:
      step.phase === 'release'
        ? t('exercises.relaxation.release')
        : t(`${keyPrefix}.caption`),
  };
}

interface RelaxationPacerProps {
  length: RelaxationLength;
  onFinish(): void;
}

function RelaxationPacer({ length, onFinish }: RelaxationPacerProps) {
  const { t } = useTranslation();
  const { formatTimecode } = useFormatters();
  const pacer = usePacer(createRelaxationSteps(length), onFinish);
  return (
    <PacerView
      {...getCaptions(pacer.step, t)}
      exerciseId="muscleRelaxation"
      pacer={pacer}
      progressText={t('player.timeLeft', {
        duration: formatTimecode(pacer.remainingSec),
      })}
      onFinish={onFinish}
    />
  );
}
