import { useNavigation } from '@react-navigation/native';
import { PLAN_EXERCISE_ID, PLAN_PROGRAM_ID } from '../../domain/intake/plan';
import type { PlanStep } from '../../domain/schemas/plan';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useStartSleepMode } from '../sleep';

export function useOpenPlanStep(): (step: PlanStep) => void {
  const navigation = useNavigation();
  const { requirePremium } = usePremiumGate();
  const startSleepMode = useStartSleepMode();

  return ({ kind }) => {
    switch (kind) {
      case 'tune':
        return navigation.navigate('Tabs', { screen: 'Tune' }, { pop: true });
      case 'sleep':
        return startSleepMode();
      case 'program':
        return navigation.navigate('Program', { programId: PLAN_PROGRAM_ID });
      case 'cbt':
        return navigation.navigate('Exercise', {
          exerciseId: PLAN_EXERCISE_ID,
        });
      case 'journal':
        return requirePremium(() =>
          navigation.navigate('Tabs', { screen: 'Journal' }, { pop: true }),
        );
    }
  };
}
