import NativePicker, {
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { DateTimePickerProps } from '../dateTimePicker';

/** A dialog on Android, and inline wheels on iOS. */
export function DeviceDateTimePicker({
  label,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';

  // The Android dialog resets to `value` whenever this callback's identity changes.
  const handleChange = useLatestCallback(
    (event: DateTimePickerEvent, date?: Date): void => {
      if (isDialog) onClose();
      if (event.type === 'set' && date) onChange(date);
    }
  );

  return (
    <NativePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? 'default' : 'spinner'}
      timeZoneName="UTC"
      value={value}
      onChange={handleChange}
    />
  );
}
