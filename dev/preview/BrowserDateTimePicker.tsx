import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { colors } from '../../src/theme/colors';
import { radii, spacing } from '../../src/theme/layout';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const INPUT_STYLE = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.field,
  background: colors.control,
  color: colors.textPrimary,
  font: '28px NunitoSans-SemiBold',
};

export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onValueChange,
}: DateTimePickerProps) {
  const inputFormat = INPUT_FORMATS[mode];
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      required
      defaultValue={format(value, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      style={INPUT_STYLE}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onValueChange(parse(target.value, inputFormat, value));
        }
      }}
    />
  );
}
