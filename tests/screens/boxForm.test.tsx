import { screen } from '@testing-library/react-native';

import {
  createBoxInput,
  createEntryInput,
  createFlyInput,
  createStockedBoxInputs,
} from '@/tests/helpers/factories/flyBox';
import { findSlot, openWithoutKit } from '@/tests/helpers/flyBoxActions';
import { enterText, pressButton } from '@/tests/helpers/renderApp';
import { readStoredRecords } from '@/tests/helpers/storedRecords';

describe('a custom box', () => {
  test('opens with the chosen grid after it is created', async () => {
    await openWithoutKit('/fly-box', [createBoxInput()]);
    await pressButton('Add a fly, box or kit');
    await pressButton(/^New box/);
    await enterText('Name', 'Boat box');
    await pressButton('More slots per row');

    await pressButton('Save box');

    expect(await findSlot('Row D, slot 6, Empty')).toBeOnTheScreen();
  });

  test('needs a name that no other box has', async () => {
    await openWithoutKit('/boxes/new', [createBoxInput()]);
    await enterText('Name', ' chest  PACK');

    await pressButton('Save box');

    expect(
      await screen.findByText('You already have a box with this name.')
    ).toBeOnTheScreen();
  });

  async function removeRowWithFly(otherRecords = []) {
    await openWithoutKit('/fly-box', [
      createBoxInput({ columnCount: 1 }),
      createFlyInput(),
      createEntryInput({ row: 'B', count: 4 }),
      ...otherRecords,
    ]);
    await pressButton('Edit box');
    await pressButton('Fewer rows');
  }

  test('names the fly that shrinking would move', async () => {
    await removeRowWithFly();

    expect(
      await screen.findByText(/^Saving moves CDC Olive #18/)
    ).toBeOnTheScreen();
  });

  test('moves a fly from a removed row to a free slot', async () => {
    await removeRowWithFly();

    await pressButton('Save box');

    expect(
      await findSlot('Row A, slot 1, CDC Olive #18, 4 left')
    ).toBeOnTheScreen();
  });

  test('cannot shrink below its number of flies', async () => {
    await removeRowWithFly([createEntryInput()]);

    await pressButton('Save box');

    expect(await screen.findByText(/need 2 slots/)).toBeOnTheScreen();
  });

  test('names its flies before it is deleted', async () => {
    await openWithoutKit('/boxes/custom-box', createStockedBoxInputs());

    await pressButton('Delete box');

    expect(
      await screen.findByText(/It still holds CDC Olive #18/)
    ).toBeOnTheScreen();
  });

  test('is deleted with its slots but without its flies', async () => {
    const { services } = await openWithoutKit(
      '/boxes/custom-box',
      createStockedBoxInputs()
    );
    await pressButton('Delete box');

    await pressButton('Delete');

    await screen.findByText('Box deleted');
    expect(await readStoredRecords(services, 'flyInventory')).toEqual([]);
    expect(await readStoredRecords(services, 'flies')).toHaveLength(1);
  });
});
