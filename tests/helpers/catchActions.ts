import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './renderApp';
import { expectStoredRecord } from './storedRecords';

const SAVE_LABEL = /^Save (catch|changes)$/;

/** Saves the open catch form, and waits until it has closed. */
export async function submitCatchForm() {
  await pressButton(SAVE_LABEL);
  await waitFor(() => expect(screen.queryAllByText(SAVE_LABEL).length).toBe(0));
}

export function expectStoredCatch(services, expectedFields) {
  return expectStoredRecord(services, 'catches', expectedFields);
}

/** Opens the picker of the date or time chip `chipName`, and picks the UTC fields of `wallClockTime`. */
export async function pickWallClockTime(chipName, wallClockTime) {
  await pressButton(chipName);
  await act(async () =>
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'change',
      new Date(wallClockTime)
    )
  );
}
