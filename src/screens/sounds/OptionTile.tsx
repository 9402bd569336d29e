import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/icons/Icon';
import { LockIcon } from '../../components/icons/LockIcon';
import { PressableCard } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface OptionTileProps {
  icon: IconName;
  label: string;
  /** Null while the option is off. */
  value: string | null;
  isLocked?: boolean;
  onPress(): void;
}

export function OptionTile({
  icon,
  label,
  value,
  isLocked = false,
  onPress,
}: OptionTileProps) {
  const { t } = useTranslation();
  return (
    <PressableCard role="button" style={styles.tile} onPress={onPress}>
      <Icon
        name={icon}
        color={value === null ? colors.textSecondary : colors.accent}
      />
      <AppText variant="label" align="center">
        {value ?? t('common.off')}
      </AppText>
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {label}
      </AppText>
      {isLocked && (
        <View style={styles.lock}>
          <LockIcon />
        </View>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  lock: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
