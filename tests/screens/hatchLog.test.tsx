import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { NO_LOCATION } from '@/lib/domain/records/fields';
import {
  createHatchInputs,
  createHatchLogInputs,
} from '@/tests/helpers/factories/hatch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import {
  getMatchHeadings,
  openHatch,
  rematchHatch,
  submitCoordinates,
} from '@/tests/helpers/hatchActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import {
  failRecordWrites,
  readStoredRecords,
} from '@/tests/helpers/storedRecords';
import {
  createPhotoFields,
  SAMPLE_TIME,
} from '@/tests/helpers/sync/sampleRecords';

const SUBSCRIBER = { login: 'subscriber', isOnline: false };

describe('the list', () => {
  test('shows the newest hatch first, at its own UTC offset', async () => {
    const laterHatch = createHatchInputs({
      id: 'hatch-2',
      hatch: {
        observedAt: SAMPLE_TIME + millisecondsInHour,
        utcOffsetMinutes: 720,
      },
    });
    await renderApp('/journal', {
      ...SUBSCRIBER,
      records: [...createHatchInputs(), ...laterHatch],
    });

    const rows = await screen.findAllByRole('button', { name: /^Mayfly dun/ });

    expect(rows[0]).toHaveTextContent(/10:30 AM/);
    expect(rows[1]).toHaveTextContent(/3:30 PM/);
  });

  test('drops a hatch that was deleted on its own screen', async () => {
    await renderApp('/journal', {
      ...SUBSCRIBER,
      records: createHatchLogInputs(2),
    });
    await pressButton(/^Mayfly dun, 3:30 PM/);

    await pressButton('Delete hatch');
    await pressButton('Delete');

    await screen.findByText('Hatch deleted');
    expect(screen.getByText('1 hatch')).toBeOnTheScreen();
  });

  test('shows an edit after going back', async () => {
    await renderApp('/journal', {
      ...SUBSCRIBER,
      records: [
        ...createHatchInputs({ hatch: NO_LOCATION }),
        createWaterInput(),
      ],
    });
    await pressButton(/^Mayfly dun/);
    await pressButton('Set pin');
    await pressButton(/^Madison River/);

    await pressButton('Back');

    expect(
      await screen.findByText('3:30 PM · Madison River')
    ).toBeOnTheScreen();
  });

  test('mounts a bounded number of rows', async () => {
    await renderApp('/journal', {
      ...SUBSCRIBER,
      records: createHatchLogInputs(500),
    });

    expect((await screen.findAllByText('Mayfly dun')).length).toBeLessThan(30);
  });

  test('leads a subscriber with no hatches to Identify', async () => {
    await renderApp('/journal', SUBSCRIBER);

    await pressButton('Identify an insect');

    expect(
      await screen.findByRole('button', { name: 'Take photo' })
    ).toBeOnTheScreen();
  });

  test('offers the subscription to a free user with no hatches', async () => {
    await renderApp('/journal', { isOnline: false });

    expect(
      await screen.findByRole('button', { name: 'Unlock the Hatch Log' })
    ).toBeOnTheScreen();
  });

  test('shows a free user an example entry with matched flies', async () => {
    await renderApp('/journal', { isOnline: false });

    expect(
      await screen.findByRole('button', { name: /^Sparkle Dun/ })
    ).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows the location offline', async () => {
    await openHatch({ records: [...createHatchInputs(), createWaterInput()] });

    for (const text of [
      'Madison River',
      '45.3467° N, 111.7297° W',
      'Within 26 ft',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('names a deleted custom fly', async () => {
    const match = {
      flyIds: ['deleted-fly'],
      flySnapshots: [{ name: 'Olive Cripple', hookSize: 18 }],
    };
    await openHatch({ records: createHatchInputs({ match }) });

    expect(await screen.findByText('Olive Cripple #18')).toBeOnTheScreen();
  });

  test('says when the photo has not been downloaded', async () => {
    await openHatch({
      records: createHatchInputs({
        identification: createPhotoFields('photo-1'),
      }),
    });

    expect(
      await screen.findByText('Photo not on this phone yet')
    ).toBeOnTheScreen();
  });

  test('hides slots after the subscription has ended', async () => {
    await openHatch({ login: 'expired' });

    await screen.findByText('1 match');
    expect(screen.queryByText(/^Box \d/)).toBeNull();
  });

  test('keeps typed coordinates when the disk is full', async () => {
    const { services } = await openHatch({
      records: createHatchInputs({ hatch: NO_LOCATION }),
    });
    await pressButton('Set pin');
    failRecordWrites(services);

    await submitCoordinates('44.5, -110.25');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
      '44.5, -110.25'
    );
  });
});

describe('Re-match', () => {
  test('needs a subscription', async () => {
    await openHatch({ login: 'expired' });

    await pressButton('Re-match');

    expect(
      await screen.findByRole('button', { name: 'I have a kit code' })
    ).toBeOnTheScreen();
  });

  test('sorts first when the clock is behind the earlier match', async () => {
    await openHatch({
      records: createHatchInputs({
        match: { createdAt: Date.now() + millisecondsInHour },
      }),
    });

    await rematchHatch('Sipping');

    await screen.findByText('2 matches');
    expect(getMatchHeadings()).toEqual(['Sipping', 'Bulging']);
  });
});

describe('deleting', () => {
  test('removes the matches, the identification and the photo', async () => {
    const { services } = await openHatch({
      records: createHatchInputs({
        identification: createPhotoFields('photo-1'),
      }),
    });
    await services.files.writeFile('photos/photo-1.jpg', Uint8Array.of(1));

    await pressButton('Delete hatch');
    await pressButton('Delete');

    await screen.findByText('Hatch deleted');
    for (const collection of ['hatches', 'matches', 'identifications']) {
      expect(await readStoredRecords(services, collection)).toEqual([]);
    }
    expect(await services.files.listFiles('photos')).toEqual([]);
  });

  test('leaves the matches of other hatches', async () => {
    const { services } = await openHatch({ records: createHatchLogInputs(2) });

    await pressButton('Delete hatch');
    await pressButton('Delete');

    await screen.findByText('Hatch deleted');
    expect(await readStoredRecords(services, 'matches')).toMatchObject([
      { hatchId: 'hatch-2' },
    ]);
  });

  test('can be canceled', async () => {
    const { services } = await openHatch();

    await pressButton('Delete hatch');
    await pressButton('Cancel');

    expect(await readStoredRecords(services, 'hatches')).toHaveLength(1);
  });
});
