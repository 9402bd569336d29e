import { useState } from 'react';
import {
  Animated,
  Easing,
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import type { HapticEffect } from '../../services/deviceServices';
import { motion } from '../../theme/motion';

// Reanimated would copy a worklet to the UI thread for every control that mounts.
// `Animated` creates its native nodes at the first press.
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn'
> {
  role: Role;
  hapticEffect?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: it shrinks while pressed and plays a haptic on press. */
export function PressableScale({
  hapticEffect = 'light',
  style,
  onPress,
  onPressOut,
  ...pressableProps
}: PressableScaleProps) {
  const { haptics } = useServices();
  const [scale] = useState(() => new Animated.Value(1));
  const duration = useReducedMotion() ? 0 : motion.pressMs;

  function animateScale(toValue: number) {
    Animated.timing(scale, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }

  function handlePress() {
    haptics.playEffect(hapticEffect);
    onPress();
  }

  function handlePressOut(event: GestureResponderEvent) {
    animateScale(1);
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      style={[style, { transform: [{ scale }] }]}
      onPress={handlePress}
      onPressIn={() => animateScale(motion.pressedScale)}
      onPressOut={handlePressOut}
    />
  );
}
