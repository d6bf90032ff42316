import { screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { findKitFly } from '@/lib/domain/catalog/flyLookup';
import { createCatchInput } from '@/tests/helpers/factories/catch';
import {
  createBoxInput,
  createSparkleDunInput,
} from '@/tests/helpers/factories/flyBox';
import {
  findSlot,
  openWithKit,
  openWithoutKit,
  pressSlot,
} from '@/tests/helpers/flyBoxActions';
import { pressButton, pressControl } from '@/tests/helpers/renderApp';

const SPARKLE_DUN = findKitFly(bundledCatalog, 'sparkle-dun-olive-18');
const PATH = `/flies/${SPARKLE_DUN.id}`;

test('shows the name, description, presentation, conditions and rigging', async () => {
  await openWithoutKit(PATH);

  const { name, patternDescription, presentation, conditions, rigging } =
    SPARKLE_DUN;
  for (const text of [
    name,
    patternDescription,
    presentation,
    conditions,
    rigging,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('counts the catches on the fly', async () => {
  await openWithoutKit(PATH, [
    createCatchInput(),
    createCatchInput({ id: 'catch-2' }),
  ]);

  expect(await screen.findByText('2 fish caught')).toBeOnTheScreen();
});

test('a slot with its count links to the box', async () => {
  await openWithKit(PATH, [createSparkleDunInput(3)]);

  await pressButton('Box 2, row C, slot 4, 3 left');

  expect(await findSlot(/^Row C, slot 4,/)).toBeChecked();
});

test('another size shows its own slot', async () => {
  await openWithKit(PATH);

  await pressControl('radio', '#20');

  expect(await screen.findByText('Box 2, row C, slot 5')).toBeOnTheScreen();
});

test('"Add to a box" puts the fly in the chosen slot', async () => {
  await openWithoutKit(PATH, [createBoxInput()]);
  await pressButton('Add to a box');

  await pressSlot('Row B, slot 1');

  expect(
    await screen.findByText('Chest pack, row B, slot 1')
  ).toBeOnTheScreen();
});

test('"Add to a box" offers a new box when every slot is taken', async () => {
  await openWithKit(PATH);

  await pressButton('Add to a box');

  expect(
    await screen.findByRole('button', { name: 'New box' })
  ).toBeOnTheScreen();
});

test('an imitated insect opens its page at that stage', async () => {
  await openWithoutKit(PATH);

  await pressButton(/^Mayfly emerger/);

  expect(await screen.findByRole('tab', { name: 'Emerger' })).toBeSelected();
});

test('"Log a catch" fills in the fly', async () => {
  await openWithoutKit(PATH);

  await pressButton('Log a catch');

  expect(await screen.findByLabelText(/^Fly: Sparkle Dun/)).toBeOnTheScreen();
});
