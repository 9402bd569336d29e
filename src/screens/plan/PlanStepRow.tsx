import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/rows/LinkRow';
import { isPendingPlanStep, isPremiumPlanStep } from '../../domain/intake/plan';
import type { PlanStep } from '../../domain/schemas/plan';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useIsPremium } from '../../hooks/useSubscription';
import { setPlanStepSkipped } from '../../state/intakeActions';
import { colors } from '../../theme/colors';
import { useOpenPlanStep } from './useOpenPlanStep';

const STEP_SUBJECTS = {
  tune: 'chimes',
  sleep: 'sleepReset',
  program: 'focus',
  journal: 'reframing',
  cbt: 'thoughtRecord',
} as const;

interface PlanStepRowProps {
  step: PlanStep;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  isActive?: boolean;
}

/** Opens `step`. A pending step that is locked also offers to skip it. */
export function PlanStepRow({ step, ...rowProps }: PlanStepRowProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const openStep = useOpenPlanStep();
  const runSetPlanStepSkipped = useAction(setPlanStepSkipped);
  const isLocked = !isPremium && isPremiumPlanStep(step);
  const canSkip = isLocked && isPendingPlanStep(step);

  function skipStep() {
    if (runSetPlanStepSkipped(step.id, true).isSaved) {
      showToast(t('plan.skipped'), 'success', {
        label: t('common.undo'),
        onPress: () => runSetPlanStepSkipped(step.id, false),
      });
    }
  }

  const row = (
    <LinkRow
      {...rowProps}
      leading={<Thumbnail subject={STEP_SUBJECTS[step.kind]} />}
      isLocked={isLocked}
      onPress={() => openStep(step)}
    />
  );
  return canSkip ? (
    <Card style={styles.group}>
      {row}
      <Button variant="text" label={t('plan.skip')} onPress={skipStep} />
    </Card>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  group: {
    gap: 0,
    padding: 0,
    borderWidth: 0,
    backgroundColor: colors.transparent,
  },
});
