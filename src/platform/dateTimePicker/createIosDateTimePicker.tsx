import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../services/DateTimePicker';

export function createIosDateTimePicker(
  NativePicker: ComponentType<IOSNativeProps>,
): DateTimePicker {
  function DateTimeSpinner({
    mode,
    value,
    maximumDate,
    locale,
    accessibilityLabel,
    onValueChange,
  }: DateTimePickerProps) {
    return (
      <NativePicker
        display="spinner"
        themeVariant="dark"
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        locale={locale}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => onValueChange(date)}
        style={styles.picker}
      />
    );
  }

  return { presentation: 'inline', Component: DateTimeSpinner };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
