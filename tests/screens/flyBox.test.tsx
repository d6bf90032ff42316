import { screen } from '@testing-library/react-native';

import {
  createBoxInput,
  createSparkleDunInput,
  createStockedBoxInputs,
} from '@/tests/helpers/factories/flyBox';
import {
  findSlot,
  openWithKit,
  openWithoutKit,
  pressLastControl,
  pressSlot,
} from '@/tests/helpers/flyBoxActions';
import {
  getMatchedFlyLabels,
  OLIVE_DUN_MATCH_PATH,
} from '@/tests/helpers/identifyActions';
import {
  enterText,
  pressButton,
  pressControl,
} from '@/tests/helpers/renderApp';
import { failRecordWrites } from '@/tests/helpers/storedRecords';

describe('Find in box', () => {
  test('a custom fly in a custom box ranks before the kit', async () => {
    await openWithKit(OLIVE_DUN_MATCH_PATH, createStockedBoxInputs());
    await screen.findByText('Tie this on');

    expect(getMatchedFlyLabels()[0]).toBe(
      'CDC Olive #18, Chest pack, row A, slot 1'
    );
  });

  test('highlights a custom fly in its custom box', async () => {
    await openWithKit(OLIVE_DUN_MATCH_PATH, createStockedBoxInputs());

    await pressButton('Find in box');

    expect(
      await findSlot('Row A, slot 1, CDC Olive #18, 1 left')
    ).toBeChecked();
  });

  test('after the last fly of a slot is lost, Match Result offers the next fly', async () => {
    await openWithKit(OLIVE_DUN_MATCH_PATH, createStockedBoxInputs());
    await pressButton('Find in box');

    await pressButton('Lost it');
    await findSlot(/None left/);
    await pressButton('Back');

    await screen.findByText('Tie this on');
    expect(getMatchedFlyLabels()[0]).toBe(
      'Sparkle Dun #18, Box 2, row C, slot 4'
    );
  });

  test('an unknown slot shows a message', async () => {
    await openWithoutKit('/find-fly?slotId=kit-2_C_4');

    expect(await screen.findByText('Slot not found')).toBeOnTheScreen();
  });
});

describe('a slot', () => {
  function openStockedBox() {
    return openWithoutKit('/fly-box', createStockedBoxInputs());
  }

  test('shows its card when it is pressed', async () => {
    await openWithKit('/fly-box');

    await pressSlot('Row B, slot 2');

    expect(screen.getByText('Box 1, row B, slot 2')).toBeOnTheScreen();
  });

  test('opens Fly Detail when it is pressed while selected', async () => {
    await openStockedBox();

    await pressSlot('Row A, slot 1');

    expect(await screen.findByText('How to rig it')).toBeOnTheScreen();
  });

  test('of the kit keeps its count after a restart', async () => {
    const { restartApp } = await openWithKit('/fly-box');
    await pressButton('Add one');
    await findSlot(/2 left/);

    await restartApp('/fly-box');

    expect(await findSlot(/^Row A, slot 1, .* 2 left/)).toBeOnTheScreen();
  });

  test('gets a lost fly back with Undo', async () => {
    await openStockedBox();
    await pressButton('Lost it');
    await findSlot(/None left/);

    await pressButton('Undo');

    expect(await findSlot(/1 left/)).toBeOnTheScreen();
  });

  test('keeps its count when the disk is full', async () => {
    const { services } = await openStockedBox();
    await findSlot(/1 left/);
    failRecordWrites(services);

    await pressButton('Lost it');

    await screen.findByText('Not saved');
    expect(await findSlot(/1 left/)).toBeOnTheScreen();
  });

  test('that is free takes a catalog fly', async () => {
    await openWithoutKit('/fly-box', [createBoxInput()]);
    await pressButton('Pick a fly');
    await enterText('Search by name, insect or size', 'griffiths 20');

    await pressButton(/^Griffith/);

    expect(await findSlot(/^Row A, slot 1, Griffith/)).toBeOnTheScreen();
  });

  test('moves its fly to another box, which then opens', async () => {
    await openWithKit('/fly-box', [createBoxInput()]);
    await pressButton('Move');
    await pressLastControl('Chest pack');

    await pressSlot('Row B, slot 3');

    expect(await findSlot(/^Row B, slot 3, Pheasant Tail/)).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Chest pack' })).toBeChecked();
  });

  test('is free after its fly is taken out', async () => {
    await openStockedBox();
    await pressButton('Move');

    await pressButton('Take it out of the box');

    expect(await findSlot('Row A, slot 1, Empty')).toBeOnTheScreen();
  });
});

describe('the restock list', () => {
  test('shares each fly that is out of stock', async () => {
    const { services } = await openWithKit('/fly-box', [
      createSparkleDunInput(0),
    ]);
    await pressButton('Restock list, 1 fly');

    await pressButton('Share list');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Flies to restock\n- Sparkle Dun #18, olive (Box 2, row C, slot 4)'
    );
  });

  test('drops a restocked fly', async () => {
    await openWithKit('/flies/restock', [createSparkleDunInput(0)]);

    await pressButton('Restocked');

    expect(await screen.findByText('Nothing to restock')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('lists a fly with its slot', async () => {
    await openWithKit('/flies/search');

    await enterText('Search by name, insect or size', 'sparkle dun olive #18');

    expect(await screen.findByText('Box 2, row C, slot 4')).toBeOnTheScreen();
  });

  test('a type chip excludes the other types', async () => {
    await openWithoutKit('/flies/search');
    await enterText('Search by name, insect or size', 'sparkle dun');

    await pressControl('radio', 'Streamer');

    expect(await screen.findByText('No flies match')).toBeOnTheScreen();
  });
});

describe('without a box', () => {
  test('a pattern opens Fly Detail', async () => {
    await openWithoutKit('/fly-box');

    await pressButton(/^Pheasant Tail Nymph/);

    expect(await screen.findByText('Not in your boxes')).toBeOnTheScreen();
  });

  test('the tab links to kit code entry', async () => {
    await openWithoutKit('/fly-box');

    await pressButton('Enter a kit code');

    expect(await screen.findByLabelText('Code on the card')).toBeOnTheScreen();
  });
});
