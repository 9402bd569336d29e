import { createContext, useContext } from 'react';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import type { IconName } from '../icons/Icon';
import { IconDisc } from '../icons/IconDisc';
import { PressableScale } from './PressableScale';

/** The default fill of icon buttons. A container over artwork provides a dark one. */
export const IconButtonFillContext = createContext(colors.control);

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  size?: number;
  color?: string;
  backgroundColor?: string;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  size = sizes.touchTarget,
  color = colors.textPrimary,
  backgroundColor,
  onPress,
}: IconButtonProps) {
  const defaultFill = useContext(IconButtonFillContext);
  return (
    <PressableScale role="button" aria-label={label} onPress={onPress}>
      <IconDisc
        name={icon}
        size={size}
        color={color}
        backgroundColor={backgroundColor ?? defaultFill}
      />
    </PressableScale>
  );
}
