import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/layout';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  name: IconName;
  size?: number;
  color?: string;
  backgroundColor?: string;
}

export function IconDisc({
  name,
  size = 44,
  color,
  backgroundColor = colors.control,
}: IconDiscProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.46)} color={color} />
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
