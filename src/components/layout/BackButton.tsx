import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';

export interface BackButtonProps {
  backIcon?: 'chevron-back' | 'chevron-down' | 'close';
  /** Replaces going back to the previous screen. */
  onBack?(): void;
}

export function BackButton({
  backIcon = 'chevron-back',
  onBack,
}: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={backIcon}
      label={t(backIcon === 'chevron-back' ? 'common.back' : 'common.close')}
      onPress={onBack ?? navigation.goBack}
    />
  );
}
