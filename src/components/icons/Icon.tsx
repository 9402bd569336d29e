import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { StyleSheet } from 'react-native';
import { useIsRtl } from '../../hooks/useLocale';
import { usePaletteColor } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/layout';

export type IconName = IoniconsIconName;

const DIRECTIONAL_ICONS: IconName[] = [
  'chevron-back',
  'chevron-forward',
  'arrow-forward',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  name,
  size = iconSizes.md,
  color = colors.accent,
}: IconProps) {
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.includes(name);
  const iconColor = usePaletteColor(color, 'textPrimary');
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={iconColor}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
