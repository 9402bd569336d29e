import { colors, sleepColors } from './colors';

const breathing = {
  background: colors.background,
  glow: '#0F3740',
  outerRing: 'rgba(78, 205, 196, 0.07)',
  innerRing: 'rgba(78, 205, 196, 0.11)',
  circleHighlight: '#B5F5EA',
  circle: colors.success,
  circleEdge: '#3DB4B4',
  onCircle: '#07202A',
  progress: colors.success,
};
export type PacerColors = typeof breathing;

export const pacerColors = {
  relaxedBreathing: breathing,
  muscleRelaxation: {
    background: colors.background,
    glow: '#3D1F2B',
    outerRing: 'rgba(244, 178, 140, 0.07)',
    innerRing: 'rgba(244, 178, 140, 0.11)',
    circleHighlight: '#FFE6C4',
    circle: '#F4B28C',
    circleEdge: '#DE8F7C',
    onCircle: '#1E0F1E',
    progress: '#F4B28C',
  },
  /** A dark circle, since a bright one of this size would light the room. */
  sleep: {
    background: sleepColors.background,
    glow: '#0A0703',
    outerRing: 'rgba(176, 141, 98, 0.1)',
    innerRing: 'rgba(176, 141, 98, 0.18)',
    circleHighlight: '#2A1F11',
    circle: sleepColors.surface,
    circleEdge: '#120D06',
    onCircle: sleepColors.textPrimary,
    progress: sleepColors.textPrimary,
  },
} satisfies Record<string, PacerColors>;
