import { screen } from '@testing-library/react-native';

import { createCatchInput } from '@/tests/helpers/factories/catch';
import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import { createUsageValues } from '@/tests/helpers/factories/usage';
import {
  chooseRise,
  getMatchedFlyLabels,
  OLIVE_DUN_MATCH_PATH,
} from '@/tests/helpers/identifyActions';
import { toggleLayer } from '@/tests/helpers/mapActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import {
  connectReportClient,
  reserveReportArea,
} from '@/tests/helpers/reports';

/** An expired subscriber is a free user with a linked kit. */
function renderAsFreeUser(path, scenario = {}) {
  return renderApp(path, { login: 'expired', ...scenario });
}

async function subscribeFromLockedButton(lockedButtonName) {
  await pressButton(lockedButtonName);
  await pressButton('Subscribe');
}

async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

describe('Identifications', () => {
  test('a fourth in one month needs a subscription', async () => {
    await renderAsFreeUser('/', { storedValues: createUsageValues(3) });

    await subscribeFromLockedButton('Identify');
    await pressButton('Manual Selection');
    await pressButton('Mayfly dun');
    await chooseRise('Sipping');

    expect(getMatchedFlyLabels()).not.toEqual([]);
  });
});

describe('Match Result', () => {
  test('the flies are free, and a subscription adds their slots', async () => {
    await renderAsFreeUser(OLIVE_DUN_MATCH_PATH);
    await expectLabel('Sparkle Dun #18');
    expect(screen.queryByText(/row [A-Z], slot/)).toBeNull();

    await subscribeFromLockedButton('Find in box');

    await expectLabel('Sparkle Dun #18, Box 2, row C, slot 4');
  });
});

describe('Fly Box and Bug Guide, with no free identification left', () => {
  const scenario = { isOnline: false, storedValues: createUsageValues(3) };

  test.each([
    ['/fly-box', 'radio', /^Row A, slot 1, Pheasant Tail/],
    ['/flies/sparkle-dun-olive-18', 'heading', /^Sparkle Dun/],
    ['/insects/caddis?stage=adult', 'button', /^Elk Hair Caddis/],
    ['/', 'heading', 'Likely hatching now'],
  ])('%s is free', async (path, role, name) => {
    await renderAsFreeUser(path, scenario);

    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
  });

  test('a custom fly is free', async () => {
    await renderAsFreeUser('/flies/new', scenario);
    await pressButton(/^Based on/);
    await pressButton(/^Pheasant Tail Nymph/);

    await pressButton('Save fly');

    expect(await screen.findByText('Fly saved')).toBeOnTheScreen();
  });
});

describe('Hatch Log', () => {
  test('an existing entry opens, and a re-match needs a subscription', async () => {
    await renderAsFreeUser('/journal?section=hatches', {
      records: createHatchInputs(),
    });
    await pressButton(/^Mayfly dun/);

    await subscribeFromLockedButton('Re-match');

    await expectLabel('Show my flies');
  });

  test('saving needs a subscription', async () => {
    await renderAsFreeUser(OLIVE_DUN_MATCH_PATH);

    await subscribeFromLockedButton('Save to Hatch Log');
    await pressButton('Save to Hatch Log');

    await expectLabel('View in Hatch Log');
  });
});

describe('Catch Log', () => {
  const records = [createCatchInput()];

  test('the form is free, with auto-fill', async () => {
    await renderAsFreeUser('/catches/new');

    await expectLabel('Pressure: Auto');
  });

  test('an existing catch opens from the list', async () => {
    await renderAsFreeUser('/journal?section=catches', { records });

    await pressButton(/^Brown trout/);

    await expectLabel('Edit catch');
  });

  test('search needs a subscription', async () => {
    await renderAsFreeUser('/journal?section=catches', { records });

    await subscribeFromLockedButton('Unlock search and filters');

    await expectLabel('Search your catches');
  });

  test('Analytics shows the totals, and a subscription adds the charts', async () => {
    await renderAsFreeUser('/journal?section=analytics', { records });
    await expectLabel('Fish landed: 1');
    expect(screen.queryByText('By fly')).toBeNull();

    await subscribeFromLockedButton('Unlock Analytics');

    expect(await screen.findByText('By fly')).toBeOnTheScreen();
  });
});

describe('Map', () => {
  test('Flow Stations and My Catches are free', async () => {
    await renderAsFreeUser('/map', { records: [createCatchInput()] });

    await expectLabel(/^Madison River near Cameron/);
    await expectLabel('Your catch: Brown trout');
  });

  test('the Guide layer needs a subscription', async () => {
    const guide = await connectReportClient();
    const location = await reserveReportArea();
    await guide.postReport(location);
    await renderAsFreeUser('/map', { location });
    await toggleLayer('Guide');

    await subscribeFromLockedButton('Unlock guide reports');

    await expectLabel('Guide report: Mayfly dun');
  });
});

describe('Learn', () => {
  test('a free tutorial has no lock', async () => {
    await renderAsFreeUser('/learn/improved-clinch');

    await expectLabel('Next step');

    expect(screen.queryByText('Unlock all tutorials')).toBeNull();
  });

  test('the steps after a preview need a subscription', async () => {
    await renderAsFreeUser('/learn/blood');
    await pressButton('Next step');

    await subscribeFromLockedButton('Unlock the next step');
    await pressButton('Next step');

    await expectLabel(/^Step 3 of 6/);
  });
});
