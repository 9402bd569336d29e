import { StyleSheet, View } from 'react-native';
import { usePaletteColor } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.46;

interface IconDiscProps {
  name: IconName;
  size?: number;
  color?: string;
  backgroundColor?: string;
}

export function IconDisc({
  name,
  size = sizes.iconDisc,
  color,
  backgroundColor = colors.control,
}: IconDiscProps) {
  const discColor = usePaletteColor(backgroundColor, 'outline');
  const hasFill = backgroundColor !== colors.transparent;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        hasFill && { backgroundColor: discColor },
      ]}
    >
      <Icon
        name={name}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
