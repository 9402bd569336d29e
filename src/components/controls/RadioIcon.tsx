import { colors } from '../../theme/colors';
import { Icon } from '../icons/Icon';

const ICON_SIZE = 26;

export function RadioIcon({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={ICON_SIZE}
      color={isSelected ? colors.accent : colors.textDisabled}
    />
  );
}
