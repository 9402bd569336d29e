import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { iconSizes } from '../../theme/layout';

interface SpinnerProps {
  size?: number;
  color?: string;
}

export function Spinner({ size = iconSizes.md, color }: SpinnerProps) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      color={color}
    />
  );
}
