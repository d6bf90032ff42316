import { act, renderAsync, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { LocationField } from '@/components/location/LocationField';
import { AppContext } from '@/hooks/useAppContext';
import { NO_LOCATION } from '@/lib/domain/records/fields';
import { createStores } from '@/lib/store/createStores';
import { createTestServices } from '@/tests/helpers/createTestServices';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { submitCoordinates } from '@/tests/helpers/hatchActions';
import { createManualLocation } from '@/tests/helpers/manualLocation';
import { pressButton } from '@/tests/helpers/renderApp';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const OLD_PHOTO = {
  takenAt: { instant: Date.now() - millisecondsInDay, utcOffsetMinutes: 0 },
  position: null,
};
const GPS_LABEL = 'Location: 45.2331° N, 111.7516° W';
const OTHER_PIN_LABEL = 'Location: 44.5000° N, 110.2500° W';

let location;

function NewRecordForm({ photoMetadata }) {
  const [value, setValue] = useState(NO_LOCATION);
  return (
    <LocationField
      value={value}
      onChange={setValue}
      shouldLocate
      photoMetadata={photoMetadata}
    />
  );
}

async function renderForm() {
  const services = { ...createTestServices({ isOnline: false }), location };
  const context = { services, stores: await createStores(services) };
  await context.stores.records.getState().saveRecords([createWaterInput()]);
  await renderAsync(<NewRecordForm />, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <AppContext value={context}>{children}</AppContext>
      </SafeAreaInsetsContext>
    ),
  });
}

function choosePhoto(metadata) {
  return screen.rerenderAsync(<NewRecordForm photoMetadata={metadata} />);
}

function emitFix() {
  return act(async () => location.emitFix());
}

async function typeOtherPin() {
  await pressButton(/^Location:/);
  await submitCoordinates('44.5, -110.25');
}

beforeEach(() => {
  location = createManualLocation();
});

test('a fix sets the pin and proposes the nearest water', async () => {
  await renderForm();

  await emitFix();

  expect(screen.getByLabelText(GPS_LABEL)).toBeOnTheScreen();
  expect(screen.getByLabelText('Water: Madison River')).toBeOnTheScreen();
});

test('a late fix does not replace a typed pin', async () => {
  await renderForm();
  await typeOtherPin();

  await emitFix();

  expect(screen.getByLabelText(OTHER_PIN_LABEL)).toBeOnTheScreen();
});

test('closing the form stops the position watch', async () => {
  await renderForm();
  expect(location.getWatchCount()).toBe(1);

  await screen.unmountAsync();

  expect(location.getWatchCount()).toBe(0);
});

test('the pin picker waits for another sheet to close', async () => {
  let answerPrompt;
  location.requestPermission.mockReturnValue(
    new Promise((resolve) => (answerPrompt = resolve))
  );
  await renderForm();
  await pressButton('Water: Choose a water');

  await act(async () => answerPrompt(false));

  await expect(
    screen.findByText('Set the pin', {}, { timeout: 1000 })
  ).rejects.toThrow();
  await pressButton('Close');
  expect(await screen.findByText('Set the pin')).toBeOnTheScreen();
});

describe('a gallery photo', () => {
  test('replaces the fix with its own position', async () => {
    await renderForm();
    await emitFix();

    await choosePhoto({ ...OLD_PHOTO, position: { lat: 44.5, lon: -110.25 } });

    expect(screen.getByLabelText(OTHER_PIN_LABEL)).toBeOnTheScreen();
  });

  test('that is old removes the fix and asks for a pin', async () => {
    await renderForm();
    await emitFix();

    await choosePhoto(OLD_PHOTO);
    await pressButton('Set pin later');

    expect(screen.getByLabelText('Location: Set a pin')).toBeOnTheScreen();
  });

  test('that is old discards a late fix', async () => {
    await renderForm();
    await choosePhoto(OLD_PHOTO);

    await emitFix();

    expect(screen.getByLabelText('Location: Set a pin')).toBeOnTheScreen();
  });

  test('that is old keeps a typed pin', async () => {
    await renderForm();
    await typeOtherPin();

    await choosePhoto(OLD_PHOTO);

    expect(screen.getByLabelText(OTHER_PIN_LABEL)).toBeOnTheScreen();
  });

  test('that was just taken keeps the fix', async () => {
    await renderForm();
    await emitFix();

    await choosePhoto({
      takenAt: { instant: Date.now(), utcOffsetMinutes: 0 },
      position: null,
    });

    expect(screen.getByLabelText(GPS_LABEL)).toBeOnTheScreen();
  });
});
