import type { StackScreenProps } from '../../navigation/routes';
import { BreathingPacer } from '../exercises';

export const HELP_BREATHING_MIN = 1;

export function HelpBreathingScreen({
  navigation,
}: StackScreenProps<'HelpBreathing'>) {
  return (
    <BreathingPacer
      durationMin={HELP_BREATHING_MIN}
      onFinish={navigation.goBack}
    />
  );
}
