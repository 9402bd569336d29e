import { DefaultTheme } from 'react-native-paper';
import { colors } from './colors';

/**
 * Overrides every color that Paper's outlined input, divider, ripple and spinner read.
 * It does not extend `MD3DarkTheme`, because importing that name bundles all of Paper.
 */
export const paperTheme = {
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.background,
    surface: colors.surfaceElevated,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.track,
    outlineVariant: colors.outline,
    error: colors.error,
  },
};
