import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../theme/colors';
import { iconSizes } from '../theme/layout';
import { Icon } from './Icon';

/** Marks a premium control. Screen readers read it as part of the control's name. */
export function LockIcon({ size = iconSizes.sm }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('common.premium')}>
      <Icon name="lock-closed" size={size} color={colors.warning} />
    </View>
  );
}
