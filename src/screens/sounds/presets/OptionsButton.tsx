import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { colors } from '../../../theme/colors';

interface OptionsButtonProps {
  /** The name of the preset or folder. */
  name: string;
  onPress(): void;
}

export function OptionsButton({ name, onPress }: OptionsButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="ellipsis-vertical"
      label={t('presets.options', { name })}
      color={colors.textSecondary}
      backgroundColor={colors.transparent}
      onPress={onPress}
    />
  );
}
