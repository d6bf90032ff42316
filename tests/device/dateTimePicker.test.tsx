import NativePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '@/lib/services/device/DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const PICKED_DATE = new Date('2026-06-14T19:30:00Z');

function sendPickerEvent(type) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <DeviceDateTimePicker
      label="Time"
      mode="time"
      value={new Date(0)}
      {...handlers}
    />
  );
  screen.UNSAFE_getByType(NativePicker).props.onChange({ type }, PICKED_DATE);
  return handlers;
}

test('a confirmed date is reported', () => {
  expect(sendPickerEvent('set').onChange).toHaveBeenCalledWith(PICKED_DATE);
});

test('a dismissed dialog changes nothing', () => {
  expect(sendPickerEvent('dismissed').onChange).not.toHaveBeenCalled();
});

test("only Android's dialog closes after a choice", () => {
  expect(sendPickerEvent('set').onClose).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0
  );
});
