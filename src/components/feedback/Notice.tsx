import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePaletteColor } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';

const VARIANTS = {
  info: {
    icon: 'information-circle-outline',
    color: colors.accent,
    backgroundColor: colors.primaryTint,
  },
  success: {
    icon: 'checkmark-circle-outline',
    color: colors.success,
    backgroundColor: colors.successTint,
  },
  warning: {
    icon: 'warning-outline',
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
  error: {
    icon: 'alert-circle-outline',
    color: colors.error,
    backgroundColor: colors.errorTint,
  },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message. Screen readers announce every variant but `info`. */
export function Notice({
  message,
  title,
  variant = 'info',
  icon,
  action,
}: NoticeProps) {
  const { icon: defaultIcon, color, backgroundColor } = VARIANTS[variant];
  const noticeColor = usePaletteColor(backgroundColor, 'surface');
  useAnnouncement(variant === 'info' ? null : (title ?? message));
  return (
    <View style={[styles.notice, { backgroundColor: noticeColor }]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" weight="bold">
            {title}
          </AppText>
        ) : null}
        <AppText variant="label" weight="regular" color={colors.textBody}>
          {message}
        </AppText>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  content: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
});
