import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import {
  fillReport,
  listMarkerLabels,
  openSheet,
} from '@/tests/helpers/mapActions';
import { enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';
import {
  connectReportClient,
  reserveReportArea,
} from '@/tests/helpers/reports';

let guide;
let location;
beforeEach(async () => {
  guide = await connectReportClient();
  location = await reserveReportArea();
});

test('another user sees the report that a guide posted', async () => {
  await renderApp('/map', { login: guide.login, location });
  await pressButton('Report a hatch');
  await fillReport();
  await enterText('Note', 'Tan, size 14');
  await pressButton('Post report');
  await waitFor(async () =>
    expect(await guide.readOwnReports()).toHaveLength(1)
  );
  await screen.unmountAsync();

  await renderApp('/map', { login: 'subscriber', location });
  const sheet = await openSheet('Guide report: Caddisfly adult');

  expect(sheet.getByText('Moderate')).toBeOnTheScreen();
  expect(sheet.getByText('Test Guide')).toBeOnTheScreen();
  expect(sheet.getByText('Tan, size 14')).toBeOnTheScreen();
});

test('a report leaves an open map 72 hours after it was observed', async () => {
  const { observedAt } = await guide.postReport(location);
  const { services } = await renderApp('/map', {
    login: 'subscriber',
    location,
    now: observedAt + 71 * millisecondsInHour,
  });
  await screen.findByLabelText('Guide report: Mayfly dun');

  services.clock.setNow(observedAt + 72 * millisecondsInHour);

  await waitFor(() =>
    expect(listMarkerLabels()).not.toContain('Guide report: Mayfly dun')
  );
});
