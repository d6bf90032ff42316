import { screen } from '@testing-library/react-native';

import { NO_LOCATION } from '@/lib/domain/records/fields';
import { addDaysToNow } from '@/tests/helpers/addDaysToNow';
import { pickWallClockTime } from '@/tests/helpers/catchActions';
import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import { openHatch, submitCoordinates } from '@/tests/helpers/hatchActions';
import {
  enterText,
  pressButton,
  pressControl,
} from '@/tests/helpers/renderApp';
import {
  failRecordWrites,
  readStoredRecords,
} from '@/tests/helpers/storedRecords';

async function openForm(options) {
  const app = await openHatch(options);
  await pressButton('Edit hatch');
  return app;
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByRole('button', { name: 'Re-match' });
}

describe('editing', () => {
  test('needs no subscription', async () => {
    await openForm({ login: 'expired' });

    await enterText('Note', ' Spinners at <dusk> ');
    await saveChanges();

    expect(screen.getByText('Spinners at <dusk>')).toBeOnTheScreen();
  });

  test('writes nothing when no field changed', async () => {
    const { services } = await openForm();
    const expectedHatches = await readStoredRecords(services, 'hatches');

    await saveChanges();

    expect(await readStoredRecords(services, 'hatches')).toEqual(
      expectedHatches
    );
  });

  test('clears a size that the corrected insect does not have', async () => {
    const { services } = await openForm();

    await pressButton('Insect: Mayfly dun');
    await pressControl('radio', 'Dragonfly nymph');
    await saveChanges();

    expect(await readStoredRecords(services, 'identifications')).toMatchObject([
      { chosenInsectId: 'dragonfly', chosenStage: 'nymph', hookSize: null },
    ]);
  });

  test('names the insect of a hatch whose identification is missing', async () => {
    const [, hatch] = createHatchInputs();
    await openForm({ records: [hatch] });

    await pressButton('Insect: Choose an insect');
    await pressControl('radio', 'Scud');
    await saveChanges();

    expect(screen.getByRole('heading', { name: 'Scud' })).toBeOnTheScreen();
  });

  test('adds a photo', async () => {
    await openForm();

    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Remove photo' });
    await saveChanges();

    expect(
      await screen.findByRole('button', { name: 'View photo' })
    ).toBeOnTheScreen();
  });

  test('rejects a time in the future', async () => {
    await openForm();
    await pickWallClockTime('Apr 18, 2026', addDaysToNow(1));
    await pressButton('Save changes');

    expect(
      await screen.findByText("That time hasn't happened yet.")
    ).toBeOnTheScreen();
  });

  test('rejects an oversized note without truncating it', async () => {
    const note = 'a'.repeat(4001);
    await openForm();

    await enterText('Note', note);
    await pressButton('Save changes');

    expect(await screen.findByText(/characters or fewer/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });

  test('keeps the form when the disk is full', async () => {
    const { services } = await openForm();
    await enterText('Note', 'Spinners at dusk');
    failRecordWrites(services);

    await pressButton('Save changes');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Spinners at dusk'
    );
  });

  test('restores the draft after a restart', async () => {
    const { restartApp } = await openForm();
    await enterText('Note', 'Spinners at dusk');

    await restartApp('/hatches/hatch-1/edit');

    expect(
      await screen.findByDisplayValue('Spinners at dusk')
    ).toBeOnTheScreen();
  });

  test('keeps a pin that was set after the draft', async () => {
    await openForm({ records: createHatchInputs({ hatch: NO_LOCATION }) });
    await enterText('Note', 'Spinners at dusk');
    await pressButton('Back');
    await pressButton('Set pin');
    await submitCoordinates('44.5, -110.25');
    await pressButton('Edit hatch');
    await screen.findByDisplayValue('Spinners at dusk');

    await saveChanges();

    expect(screen.getByText('44.5000° N, 110.2500° W')).toBeOnTheScreen();
  });
});
