import { screen } from '@testing-library/react-native';

import {
  createBoxInput,
  createEntryInput,
  createFlyInput,
  createStockedBoxInputs,
} from '@/tests/helpers/factories/flyBox';
import {
  findSlot,
  openWithoutKit,
  pressSlot,
} from '@/tests/helpers/flyBoxActions';
import {
  enterText,
  pressButton,
  pressControl,
} from '@/tests/helpers/renderApp';
import {
  failRecordWrites,
  readStoredRecords,
} from '@/tests/helpers/storedRecords';

async function saveFly(services) {
  await pressButton('Save fly');
  await screen.findByText('Fly saved');
  return readStoredRecords(services, 'flies');
}

describe('a custom fly', () => {
  test('is created from scratch', async () => {
    const { services } = await openWithoutKit('/flies/new');
    await enterText('Name', ' Creek Scud ');
    for (const label of ['Nymph', '#14', 'Pink'])
      await pressControl('radio', label);
    await pressButton(/^Imitates/);
    await pressControl('checkbox', 'Scud');
    await pressButton('Done');

    expect(await saveFly(services)).toMatchObject([
      {
        name: 'Creek Scud',
        type: 'nymph',
        hookSize: 14,
        color: 'pink',
        presentationTypes: ['nymph_under_indicator'],
        matchesInsect: [{ insectId: 'scud', stage: 'any' }],
      },
    ]);
  });

  test('is created from a catalog pattern', async () => {
    const { services } = await openWithoutKit('/flies/new');
    await pressButton(/^Based on/);
    await pressButton(/^Pheasant Tail Nymph/);

    expect(await saveFly(services)).toMatchObject([
      {
        name: 'Pheasant Tail Nymph',
        patternId: 'pheasant-tail',
        illustrationId: 'pheasant-tail-brown',
        matchesInsect: [{ insectId: 'mayfly', stage: 'nymph' }],
      },
    ]);
  });

  test('takes only the picture from a chosen drawing', async () => {
    const { services } = await openWithoutKit('/flies/custom-fly/edit', [
      createFlyInput(),
    ]);
    await pressButton(/^Or a drawing/);
    await pressButton(/^Pheasant Tail Nymph/);

    expect(await saveFly(services)).toMatchObject([
      createFlyInput({ illustrationId: 'pheasant-tail-brown' }).fields,
    ]);
  });

  test('stores its photo', async () => {
    const { services } = await openWithoutKit(
      '/flies/new?kitFlyId=sparkle-dun-olive-18'
    );
    await pressButton('Gallery');
    await screen.findByLabelText('Remove photo');

    const [fly] = await saveFly(services);

    expect(await services.files.listFiles('photos')).toEqual([fly.photoUri]);
  });

  test('goes into the chosen slot on save', async () => {
    await openWithoutKit('/flies/new', [createBoxInput()]);
    await enterText('Name', 'CDC Olive');
    await pressButton(/^Slot:/);
    await pressSlot('Row B, slot 2');
    await pressButton('More flies');

    await pressButton('Save fly');

    expect(
      await screen.findByLabelText('Chest pack, row B, slot 2, 2 left')
    ).toBeOnTheScreen();
  });

  test('that is started from a free slot appears in that slot', async () => {
    await openWithoutKit('/fly-box', [createBoxInput()]);
    await pressSlot('Row A, slot 3');
    await pressButton('New fly');
    await enterText('Name', 'CDC Olive');

    await pressButton('Save fly');

    expect(await findSlot(/^Row A, slot 3, CDC Olive/)).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    await openWithoutKit('/flies/new');

    await pressButton('Save fly');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('keeps its draft across a restart', async () => {
    const { restartApp } = await openWithoutKit('/flies/new');
    await pressButton(/^Based on/);
    await pressButton(/^Pheasant Tail Nymph/);

    await restartApp('/flies/new');

    expect(
      await screen.findByLabelText('Imitates: Mayfly nymph')
    ).toBeOnTheScreen();
  });

  test('stays in the form when the disk is full', async () => {
    const { services } = await openWithoutKit('/flies/new');
    await enterText('Name', 'CDC Olive');
    failRecordWrites(services);

    await pressButton('Save fly');

    await screen.findByText('Not saved');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('CDC Olive');
  });

  test('leaves its slot free when it is deleted', async () => {
    await openWithoutKit('/fly-box', createStockedBoxInputs());
    await pressButton(/^CDC Olive/);
    await pressButton('Delete fly');

    await pressButton('Delete');

    expect(await findSlot('Row A, slot 1, Empty')).toBeOnTheScreen();
  });
});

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
