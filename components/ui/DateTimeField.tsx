import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useServices } from '@/hooks/useAppContext';
import {
  formatAtOffset,
  getInstant,
  getWallClockTime,
} from '@/lib/domain/time';
import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

type Mode = DateTimePickerProps['mode'];

const PARTS = [
  { mode: 'date', icon: 'calendar-blank-outline', pattern: 'MMM d, yyyy' },
  { mode: 'time', icon: 'clock-outline', pattern: 'h:mm a' },
] as const;

interface Props extends FieldProps {
  instant: number;
  /** The offset at which the date and time are shown and edited. */
  utcOffsetMinutes: number;
  isDateOnly?: boolean;
  onChange: (instant: number) => void;
}

export function DateTimeField({
  instant,
  utcOffsetMinutes,
  isDateOnly = false,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const { DateTimePicker } = useServices();
  const [openMode, setOpenMode] = useState<Mode | null>(null);
  const parts = isDateOnly ? PARTS.slice(0, 1) : PARTS;

  function togglePicker(mode: Mode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row flex-wrap gap-x-2">
        {parts.map(({ mode, icon, pattern }) => (
          <Chip
            key={mode}
            role="button"
            icon={icon}
            label={formatAtOffset(instant, utcOffsetMinutes, pattern)}
            isSelected={mode === openMode}
            onPress={() => togglePicker(mode)}
          />
        ))}
      </View>
      {openMode && (
        <DateTimePicker
          label={fieldProps.label}
          mode={openMode}
          value={new Date(getWallClockTime(instant, utcOffsetMinutes))}
          onChange={(date) =>
            onChange(getInstant(date.getTime(), utcOffsetMinutes))
          }
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}
