import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** The picker shows and edits the UTC fields of this date. */
  value: Date;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself, as Android's dialog does. */
  onClose: () => void;
}

/** The platform's date or time picker. It is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
