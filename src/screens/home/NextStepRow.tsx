import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { ProgressRing } from '../../components/feedback/ProgressRing';
import { LinkRow } from '../../components/rows/LinkRow';
import { AppText } from '../../components/text/AppText';
import {
  getFollowUpProgramId,
  getNextPlanStep,
} from '../../domain/intake/plan';
import { getLesson } from '../../domain/programs/curriculum';
import { getSuggestedProgramDay } from '../../domain/programs/program';
import { PROGRAM_DAY_COUNTS } from '../../domain/schemas/program';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { useIsPremium } from '../../hooks/useSubscription';
import { sizes } from '../../theme/layout';
import { PlanStepRow } from '../plan';

/** Suggests the next plan step, else the active program's next day, else a new program, else a sound. */
export function NextStepRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isPremium = useIsPremium();
  const plan = useAppData(data => data.plan);
  const programs = useAppData(data => data.programs);
  const intake = useAppData(data => data.profile.intake);

  const planStep = getNextPlanStep(plan);
  if (planStep) {
    return (
      <PlanStepRow
        step={planStep}
        title={t(`plan.step.${planStep.kind}.title`)}
        subtitle={t('home.planStep')}
      />
    );
  }

  const programDay = isPremium ? getSuggestedProgramDay(programs, today) : null;
  if (programDay) {
    const { programId, dayNumber } = programDay;
    return (
      <LinkRow
        title={t('home.programDay', {
          program: t(`programs.name.${programId}`),
          dayNumber,
        })}
        subtitle={t(`lessons.${getLesson(programDay).id}.title`)}
        leading={
          <CountRing
            doneCount={dayNumber - 1}
            totalCount={PROGRAM_DAY_COUNTS[programId]}
          />
        }
        onPress={() => navigation.navigate('ProgramDay', programDay)}
      />
    );
  }

  const newProgramId = intake && getFollowUpProgramId(intake, programs);
  if (!newProgramId) {
    return <SoundSuggestionRow />;
  }
  return (
    <>
      {/* A free user keeps one suggestion that is not locked. */}
      {!isPremium && <SoundSuggestionRow />}
      <LinkRow
        title={t('home.nextProgram', {
          program: t(`programs.name.${newProgramId}`),
        })}
        subtitle={t(`programs.tagline.${newProgramId}`)}
        leading={<Thumbnail subject={newProgramId} />}
        isLocked={!isPremium}
        onPress={() =>
          navigation.navigate('Program', { programId: newProgramId })
        }
      />
    </>
  );
}

function SoundSuggestionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      title={t('home.soundTitle')}
      subtitle={t('home.soundStep')}
      leading={<Thumbnail subject="crickets" />}
      onPress={() => navigation.navigate('Tabs', { screen: 'Sounds' })}
    />
  );
}

interface CountRingProps {
  doneCount: number;
  totalCount: number;
}

function CountRing({ doneCount, totalCount }: CountRingProps) {
  const { t } = useTranslation();
  return (
    <ProgressRing progress={doneCount / totalCount} size={sizes.thumbnail}>
      <AppText variant="label">
        {t('home.progress', { doneCount, totalCount })}
      </AppText>
    </ProgressRing>
  );
}
