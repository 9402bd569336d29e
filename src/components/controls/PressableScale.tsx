import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import type { HapticEffect } from '../../services/deviceServices';
import { motion } from '../../theme/motion';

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
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress() {
    haptics.playEffect(hapticEffect);
    onPress();
  }

  function handlePressOut(event: GestureResponderEvent) {
    scale.set(withSpring(1, motion.pressSpring));
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      style={[style, scaleStyle]}
      onPress={handlePress}
      onPressIn={() =>
        scale.set(withSpring(motion.pressedScale, motion.pressSpring))
      }
      onPressOut={handlePressOut}
    />
  );
}
