import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './renderApp';
import { readStoredRecords } from './storedRecords';

const SAVE_LABEL = /^Save (catch|changes)$/;

/** Saves the open catch form, and waits until it has closed. */
export async function submitCatchForm() {
  await pressButton(SAVE_LABEL);
  await waitFor(() => expect(screen.queryAllByText(SAVE_LABEL).length).toBe(0));
}

/** Waits until the device stores exactly one catch, which matches `expectedFields`. */
export function expectStoredCatch(services, expectedFields) {
  return waitFor(async () =>
    expect(await readStoredRecords(services, 'catches')).toMatchObject([
      expectedFields,
    ])
  );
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
