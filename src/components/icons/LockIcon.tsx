import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/layout';
import { LabeledIcon } from './LabeledIcon';

/** Marks a premium control. */
export function LockIcon({ size = iconSizes.sm }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <LabeledIcon
      name="lock-closed"
      label={t('common.premium')}
      size={size}
      color={colors.warning}
    />
  );
}
