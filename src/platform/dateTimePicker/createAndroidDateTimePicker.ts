import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../../services/DateTimePicker';
import { createErrorHandler, type Logger } from '../../services/Logger';

/** The dialog takes its colors from the activity's theme, and its language and hour cycle from the phone. */
export function createAndroidDateTimePicker(
  dialog: typeof DateTimePickerAndroid,
  logger: Logger,
): DateTimePicker {
  function DateTimeDialog({
    mode,
    value,
    maximumDate,
    onValueChange,
    onDismiss,
  }: DateTimePickerProps) {
    const handleValueChange = useEffectEvent(onValueChange);
    const handleDismiss = useEffectEvent(onDismiss);
    // Reopening the dialog on a re-render would reset the user's selection.
    const getInitialOptions = useEffectEvent(() => ({ value, maximumDate }));

    useEffect(() => {
      dialog.open({
        ...getInitialOptions(),
        mode,
        onValueChange: (_event, date) => handleValueChange(date),
        onDismiss: () => handleDismiss(),
        onError: error => {
          logger.logError('dateTimePicker.open', error);
          handleDismiss();
        },
      });
      return () => {
        dialog
          .dismiss(mode)
          .catch(createErrorHandler(logger, 'dateTimePicker.dismiss'));
      };
    }, [mode]);

    return null;
  }

  return { presentation: 'dialog', Component: DateTimeDialog };
}
