import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

interface LabeledIconProps extends ComponentProps<typeof Icon> {
  label: string;
}

/** An icon that screen readers read as part of the enclosing control's name. */
export function LabeledIcon({ label, ...iconProps }: LabeledIconProps) {
  // A label alone does not keep the renderer from flattening the view away.
  return (
    <View role="img" aria-label={label} collapsable={false}>
      <Icon {...iconProps} />
    </View>
  );
}
