import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';

export function BrowserDateTimePicker({
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={value.toISOString().slice(0, 16)}
      onChange={({ target }) =>
        target.value && onChange(new Date(target.valueAsNumber))
      }
      style={{ minHeight: 48, fontSize: 16, colorScheme: 'light dark' }}
    />
  );
}
