import { screen } from '@testing-library/react-native';

import {
  createBoxInput,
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
