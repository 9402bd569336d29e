import type { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/deviceServices';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export function createHaptics(triggerFeedback: typeof trigger): Haptics {
  return { playEffect: effect => triggerFeedback(FEEDBACK_TYPES[effect]) };
}
