import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  /** BCP 47 tag. */
  locale: string;
  accessibilityLabel: string;
  onValueChange(value: Date): void;
  /** Called when the user cancels a `dialog` picker. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * `dialog`: mounting opens a system dialog, which reports one value or a dismissal.
   * `inline`: renders in place and reports every change.
   */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}
