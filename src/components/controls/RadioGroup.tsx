import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { sizes, spacing } from '../../theme/layout';
import type { IconName } from '../icons/Icon';
import { IconDisc } from '../icons/IconDisc';
import { PressableCard } from '../layout/Card';
import { RowText, type RowTextProps } from '../rows/RowText';
import { RadioIcon } from './RadioIcon';

export interface RadioOption<Value> extends RowTextProps {
  value: Value;
  icon?: IconName;
  /** A decorative picture in place of `icon`. */
  leading?: ReactNode;
}

interface RadioGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly RadioOption<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

export function RadioGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value, icon, leading, ...textProps }) => (
        <PressableCard
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          isActive={value === selectedValue}
          style={styles.option}
          onPress={() => onSelect(value)}
        >
          {!isLargeText && (icon ? <IconDisc name={icon} /> : leading)}
          <RowText {...textProps} />
          <RadioIcon isSelected={value === selectedValue} />
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.thumbnail,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
