import { colors } from './colors';

export const breathingColors = {
  glow: '#0F3740',
  outerRing: 'rgba(78, 205, 196, 0.07)',
  innerRing: 'rgba(78, 205, 196, 0.11)',
  circleHighlight: '#B5F5EA',
  circle: colors.success,
  circleEdge: '#3DB4B4',
  onCircle: '#07202A',
};
