import type { JournalMetric } from '../domain/schemas/journal';

export const colors = {
  background: '#080912',
  tabBar: '#04050A',
  surface: 'rgba(255, 255, 255, 0.05)',
  surfaceElevated: '#1C1E2D',
  /** Round buttons, icon discs and secondary buttons. */
  control: 'rgba(255, 255, 255, 0.09)',
  outline: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.16)',
  /** Behind text and controls that lie over artwork. */
  scrim: 'rgba(8, 9, 18, 0.6)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  transparent: 'transparent',

  /** For fills only: its contrast as text is 3.3:1. */
  primary: '#6C5DD3',
  primaryTint: 'rgba(108, 93, 211, 0.16)',
  accent: '#B3A8FF',
  inverseSurface: '#FFFFFF',
  onInverseSurface: '#14122B',

  textPrimary: '#FFFFFF',
  /** Long passages, and secondary text over artwork. */
  textBody: '#E2E3EE',
  textSecondary: '#A9ABBD',
  textDisabled: '#7C7E90',

  success: '#4ECDC4',
  successTint: 'rgba(78, 205, 196, 0.12)',
  warning: '#F5B955',
  warningTint: 'rgba(245, 185, 85, 0.12)',
  warningOutline: 'rgba(245, 185, 85, 0.45)',
  error: '#FF8A8A',
  errorTint: 'rgba(255, 138, 138, 0.12)',
  errorOutline: 'rgba(255, 138, 138, 0.55)',
};

export const metricColors: Record<JournalMetric, string> = {
  loudness: '#B3A8FF',
  distress: '#4ECDC4',
  sleep: '#7FB0FF',
  stress: '#F08BA8',
  mood: '#F5B955',
};

/** Sleep Mode emits no white or blue light. */
export const sleepColors = {
  background: '#000000',
  surface: '#1A130A',
  outline: '#33281A',
  textPrimary: '#B08D62',
  textSecondary: '#937652',
};

/** The colors of sheets, dialogs and toasts. */
export const overlayPalettes = {
  default: {
    backgroundColor: colors.surfaceElevated,
    borderColor: colors.track,
    titleColor: colors.textPrimary,
    messageColor: colors.textBody,
  },
  sleep: {
    backgroundColor: '#0A0703',
    borderColor: sleepColors.outline,
    titleColor: sleepColors.textPrimary,
    messageColor: sleepColors.textPrimary,
  },
};
export type PaletteName = keyof typeof overlayPalettes;

/** Blue for left and red for right, as on an audiogram. */
export const earColors = { left: '#7FB0FF', right: '#F08BA8' };
