import { useNavigation } from '@react-navigation/native';
import type { Intake } from '../../domain/schemas/intake';
import { useAction } from '../../hooks/useAction';
import { completeIntake } from '../../state/intakeActions';

/** Returns a function that saves the intake and shows the plan, with Home behind it. */
export function useFinishIntake(): (intake: Intake) => void {
  const navigation = useNavigation();
  const runCompleteIntake = useAction(completeIntake);
  return intake => {
    if (runCompleteIntake(intake).isSaved) {
      navigation.reset({
        routes: [{ name: 'Tabs' }, { name: 'Plan', params: { isNew: true } }],
      });
    }
  };
}
