import { colors } from '../theme/colors';
import { Icon } from './Icon';

export function RadioIcon({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? colors.accent : colors.textDisabled}
    />
  );
}
