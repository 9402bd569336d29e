import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { SwitchIndicator } from '../controls/SwitchIndicator';
import { DisclosureIcon } from '../icons/DisclosureIcon';
import { Icon, type IconName } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

interface InfoRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** A row that only shows information. */
export function InfoRow({
  icon,
  label,
  description,
  value,
  isDestructive,
  trailing,
}: InfoRowProps) {
  const color = isDestructive ? colors.error : undefined;
  return (
    <Row style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <View style={styles.labelAndValue}>
          <AppText color={color} style={styles.wrappingText}>
            {label}
          </AppText>
          {value ? (
            <AppText
              variant="label"
              weight="regular"
              color={colors.textSecondary}
              style={styles.wrappingText}
            >
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="caption" color={colors.textSecondary}>
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

interface SettingsRowProps extends InfoRowProps {
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
  isLocked?: boolean;
  /** Makes the row a switch in this state. */
  isChecked?: boolean;
  onPress(): void;
}

export function SettingsRow({
  trailing,
  isLocked,
  isChecked,
  onPress,
  ...contentProps
}: SettingsRowProps) {
  const { haptics } = useServices();
  const isSwitch = isChecked !== undefined;

  function handlePress() {
    haptics.playEffect('light');
    onPress();
  }

  const indicator = isSwitch ? (
    <SwitchIndicator isChecked={isChecked} />
  ) : (
    !contentProps.isDestructive && <DisclosureIcon isLocked={isLocked} />
  );

  return (
    <TouchableRipple
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isChecked}
      rippleColor={colors.control}
      onPress={handlePress}
    >
      <InfoRow
        {...contentProps}
        trailing={trailing === undefined ? indicator : trailing}
      />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { flexShrink: 1 },
});
