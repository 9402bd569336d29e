import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { breakpoints } from '../../theme/breakpoints';
import { colors, sleepColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { Spinner } from '../feedback/Spinner';
import { Icon, type IconName } from '../icons/Icon';
import { LockIcon } from '../icons/LockIcon';
import { AppText } from '../text/AppText';
import { PressableScale } from './PressableScale';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.primary, color: colors.textPrimary },
  secondary: { backgroundColor: colors.control, color: colors.textPrimary },
  destructive: { backgroundColor: colors.errorTint, color: colors.error },
  text: { backgroundColor: colors.transparent, color: colors.accent },
};

/** Keeps two stacked buttons and some content in view on the smallest phones. */
const SMALL_WINDOW_MAX_SCALE = 1.5;

interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  isLocked = false,
  style,
  onPress,
}: ButtonProps) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? colors.textDisabled : color;
  const isTextButton = variant === 'text';
  const isProminent =
    !isDisabled && (variant === 'primary' || variant === 'destructive');
  const isSleepPalette = usePalette() === 'sleep';
  const isSmallWindow =
    useWindowDimensions().height <= breakpoints.maxShortHeight;

  return (
    <PressableScale
      role="button"
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { backgroundColor },
        isDisabled && styles.disabled,
        isSleepPalette && !isTextButton && styles.sleep,
        isSleepPalette && isProminent && styles.sleepProminent,
        isTextButton && styles.textButton,
        style,
      ]}
      onPress={onPress}
    >
      {isLoading && <Spinner color={contentColor} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <AppText
        weight={isTextButton ? 'semiBold' : 'bold'}
        color={contentColor}
        align="center"
        maxScale={isSmallWindow ? SMALL_WINDOW_MAX_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked && <LockIcon />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  disabled: { backgroundColor: colors.control },
  sleep: {
    borderWidth: sizes.border,
    borderColor: sleepColors.outline,
    backgroundColor: sleepColors.surface,
  },
  sleepProminent: { borderColor: sleepColors.textPrimary },
  textButton: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.transparent,
  },
  label: { flexShrink: 1 },
});
