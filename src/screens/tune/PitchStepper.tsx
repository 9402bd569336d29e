import { useEffect, useEffectEvent, useState } from 'react';
import { PressableScale } from '../../components/controls/PressableScale';
import { IconDisc } from '../../components/icons/IconDisc';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';

const REPEAT_INTERVAL_MS = 80;

interface PitchStepperProps {
  icon: 'add' | 'remove';
  label: string;
  onStep(): void;
}

/** A round button that repeats while it is held. */
export function PitchStepper({ icon, label, onStep }: PitchStepperProps) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <PressableScale
      role="button"
      aria-label={label}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    >
      <IconDisc
        name={icon}
        size={sizes.touchTarget}
        color={colors.textPrimary}
      />
    </PressableScale>
  );
}
