import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { LabeledIcon } from '../../components/icons/LabeledIcon';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { getNextPlanStep } from '../../domain/intake/plan';
import { useAppData } from '../../hooks/useAppData';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { PlanStepRow } from './PlanStepRow';
import { useOpenPlanStep } from './useOpenPlanStep';

export function PlanScreen({ navigation, route }: StackScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const plan = useAppData(data => data.plan);
  const openStep = useOpenPlanStep();
  const nextStep = getNextPlanStep(plan);
  const isNew = route.params?.isNew;

  const doneIcon = (
    <LabeledIcon
      name="checkmark-circle"
      label={t('programs.status.done')}
      color={colors.success}
    />
  );

  return (
    <HeroScreen
      isCompact={isNew}
      subject="stream"
      header={!isNew && <ScreenHeader />}
      footer={
        <>
          {nextStep && (
            <Button
              label={t(`plan.step.${nextStep.kind}.action`)}
              onPress={() => openStep(nextStep)}
            />
          )}
          {isNew && (
            <Button
              variant="text"
              label={t('plan.goHome')}
              onPress={navigation.goBack}
            />
          )}
        </>
      }
    >
      <PageTitle
        title={t('plan.title')}
        subtitle={
          nextStep
            ? t('plan.subtitle', { count: plan.length })
            : t('plan.completedSubtitle')
        }
      />
      {plan.map((step, index) => (
        <PlanStepRow
          key={step.id}
          step={step}
          title={t('plan.numberedStep', {
            stepNumber: index + 1,
            title: t(`plan.step.${step.kind}.title`),
          })}
          subtitle={
            step.isSkipped && !step.done
              ? t('plan.skipped')
              : t(`plan.step.${step.kind}.description`)
          }
          trailing={step.done ? doneIcon : undefined}
          isActive={step === nextStep}
        />
      ))}
    </HeroScreen>
  );
}
