import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { openSheet, toggleLayer } from '@/tests/helpers/mapActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';
import {
  connectReportClient,
  reserveReportArea,
} from '@/tests/helpers/reports';

describe('the Guide layer', () => {
  async function renderMapWithReport(changes = {}) {
    const guide = await connectReportClient();
    const location = await reserveReportArea();
    await guide.postReport({ ...location, ...changes });
    await renderApp('/map', { login: 'subscriber', location });
    await screen.findByLabelText('Guide report: Mayfly dun');
    return { guide, location };
  }

  test('an open map polls for a new report', async () => {
    const { guide, location } = await renderMapWithReport();

    await guide.postReport({
      ...location,
      lat: location.lat + 0.3,
      stage: 'spinner',
    });

    expect(
      await screen.findByLabelText('Guide report: Mayfly spinner')
    ).toBeOnTheScreen();
  });

  test("a report's sheet shows its age", async () => {
    await renderMapWithReport({
      observedAt: Date.now() - 3.5 * millisecondsInHour,
    });

    const sheet = await openSheet('Guide report: Mayfly dun');

    expect(sheet.getByText('Seen 3 hours ago')).toBeOnTheScreen();
  });

  test("another user's report has no Withdraw button", async () => {
    await renderMapWithReport();

    const sheet = await openSheet('Guide report: Mayfly dun');

    expect(sheet.queryByLabelText('Withdraw report')).toBeNull();
  });

  test('Match this hatch opens Rise Reading', async () => {
    await renderMapWithReport();
    await openSheet('Guide report: Mayfly dun');

    await pressButton('Match this hatch');

    expect(
      await screen.findByText('How are the fish feeding?')
    ).toBeOnTheScreen();
  });

  test('the layer leads a free user to the paywall', async () => {
    await renderApp('/map', { login: 'free' });

    await toggleLayer('Guide');
    await pressButton('Unlock guide reports');

    expect(
      await screen.findByRole('button', { name: 'I have a kit code' })
    ).toBeOnTheScreen();
  });
});
