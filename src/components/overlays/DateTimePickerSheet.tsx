import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { BottomSheet } from './BottomSheet';
import { DialogButtons } from './DialogButtons';
import type { OverlayControlProps } from './Overlay';

interface DateTimePickerSheetProps
  extends
    OverlayControlProps,
    Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'> {
  title: string;
  /** Called after `onDismiss` when the user chose a value. */
  onConfirm(value: Date): void;
}

/** Opens the system's date or time picker: its own dialog on Android, in a sheet on iOS. */
export function DateTimePickerSheet({
  isVisible,
  title,
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerSheetProps) {
  const { t, i18n } = useTranslation();
  const { presentation, Component: Picker } = useServices().dateTimePicker;
  const [draftValue, setDraftValue] = useState<Date | null>(null);
  const shownValue = draftValue ?? value;

  function handleDismiss() {
    setDraftValue(null);
    onDismiss();
  }

  function handleConfirm(confirmedValue: Date) {
    handleDismiss();
    onConfirm(confirmedValue);
  }

  const picker = (
    <Picker
      mode={mode}
      value={shownValue}
      maximumDate={maximumDate}
      locale={i18n.language}
      accessibilityLabel={title}
      onValueChange={presentation === 'dialog' ? handleConfirm : setDraftValue}
      onDismiss={handleDismiss}
    />
  );

  if (presentation === 'dialog') {
    return isVisible ? picker : null;
  }
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      footer={
        <DialogButtons
          confirmLabel={t('common.done')}
          onConfirm={() => handleConfirm(shownValue)}
          onDismiss={handleDismiss}
        />
      }
      onDismiss={handleDismiss}
    >
      <View style={styles.picker}>{picker}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
