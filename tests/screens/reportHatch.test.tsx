import { setTimeout } from 'node:timers/promises';

import { screen, waitFor } from '@testing-library/react-native';

import { requestTestUser } from '@/dev/scenario';
import { readReportQueue } from '@/lib/reports/storedReportQueue';
import { submitCoordinates } from '@/tests/helpers/hatchActions';
import {
  fillReport,
  listMarkerLabels,
  openSheet,
  tapMap,
} from '@/tests/helpers/mapActions';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import {
  connectReportClient,
  reserveReportArea,
} from '@/tests/helpers/reports';

const REPORT_MARKER = 'Guide report: Caddisfly adult';
const POLL_INTERVAL_MS = 20;

function renderForm(options = {}) {
  return renderApp('/report', { login: 'guide', isOnline: false, ...options });
}

async function queueReport() {
  await fillReport();
  await pressButton('Post report');
  await screen.findByText('Report saved');
}

async function readQueuedRequest({ services, userId }) {
  return (await readReportQueue(services.storage, userId)).posts[0].request;
}

/** Queues a report offline, and opens its sheet on the map. */
async function openQueuedReport() {
  const guide = await connectReportClient();
  const location = await reserveReportArea();
  const app = await renderForm({ login: guide.login, location });
  await queueReport();
  await app.restartApp('/map');
  return { ...app, guide, sheet: await openSheet(REPORT_MARKER) };
}

function waitUntilPosted(sheet) {
  return waitFor(() =>
    expect(sheet.queryAllByText('Waiting to post').length).toBe(0)
  );
}

function failReportReads() {
  const realFetch = globalThis.fetch;
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).includes(':runAggregationQuery')
        ? Promise.reject(new TypeError('Network request failed'))
        : realFetch(url, options)
    );
}

/** The first read of the reports runs before the post, and its response arrives after it. */
function delayFirstReportRead({ services, userId }) {
  const realFetch = globalThis.fetch;
  let isFirstReadDone = false;

  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, options) => {
      if (String(url).endsWith('/postReport')) {
        while (!isFirstReadDone) await setTimeout(POLL_INTERVAL_MS);
      }
      const response = await realFetch(url, options);
      if (String(url).includes('/documents:runQuery') && !isFirstReadDone) {
        isFirstReadDone = true;
        while ((await readReportQueue(services.storage, userId)).posts.length) {
          await setTimeout(POLL_INTERVAL_MS);
        }
      }
      return response;
    });
}

describe('form', () => {
  test('an angler gets no form', async () => {
    await renderForm({ login: 'subscriber' });

    expect(
      await screen.findByText('For guides and fly shops')
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Post report')).toBeNull();
  });

  test('each missing field is named', async () => {
    await renderForm({ location: 'denied' });

    await pressButton('Post report');

    expect(
      await screen.findByText('Choose the insect you saw.')
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Choose how heavy the hatch is.')
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Set a pin so anglers can find the hatch.')
    ).toBeOnTheScreen();
  });

  test('an oversized note is refused', async () => {
    await renderForm();
    await enterText('Note', 'x'.repeat(501));

    await pressButton('Post report');

    expect(
      await screen.findByText('Use 500 characters or fewer.')
    ).toBeOnTheScreen();
  });

  test('the position is rounded before it is stored', async () => {
    const app = await renderForm();

    await queueReport();

    expect(await readQueuedRequest(app)).toMatchObject({
      lat: 45.23,
      lon: -111.75,
    });
  });

  test('Exact spot keeps the position', async () => {
    const app = await renderForm();
    await pressControl('radio', 'Exact spot');

    await queueReport();

    expect(await readQueuedRequest(app)).toMatchObject({
      lat: 45.2331,
      lon: -111.7516,
    });
  });

  test("a tap on the picker's map moves the pin", async () => {
    await renderForm({ isOnline: true });
    await pressButton(/^Location: 45/);

    await tapMap({ lat: 45.24, lon: -111.76 });
    await pressButton('Use this pin');

    expect(
      screen.getByLabelText('Location: 45.2400° N, 111.7600° W')
    ).toBeOnTheScreen();
  });

  test('a draft survives a restart', async () => {
    const { restartApp } = await renderForm();
    await fillReport();

    await restartApp('/report');

    expect(
      await screen.findByLabelText('Insect: Caddisfly adult')
    ).toBeOnTheScreen();
  });

  test('a restored draft replaces its GPS fix with a new one', async () => {
    const { services, restartApp } = await renderForm();
    await screen.findByLabelText(/^Location: 45/);
    await fillReport();
    jest
      .spyOn(services.location, 'watchPosition')
      .mockImplementation(async (onFix) => {
        onFix({
          lat: 44.5,
          lon: -110.25,
          accuracyM: 5,
          fixedAt: services.clock.getNow(),
        });
        return () => undefined;
      });

    await restartApp('/report');

    expect(await screen.findByLabelText(/^Location: 44\.5/)).toBeOnTheScreen();
  });

  test('a restored draft keeps a pin that the guide set', async () => {
    const { restartApp } = await renderForm();
    await pressButton(/^Location: 45/);
    await submitCoordinates('44.5, -110.25');

    await restartApp('/report');

    expect(await screen.findByLabelText(/^Location: 44\.5/)).toBeOnTheScreen();
  });

  test('a location fix alone stores no draft', async () => {
    const { services } = await renderForm();

    await screen.findByLabelText(/^Location: 45/);

    expect(await services.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('drafts')
    );
  });

  test('a full disk is reported, and the form stays', async () => {
    const { services } = await renderForm();
    await fillReport();
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Post report');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Insect: Caddisfly adult')).toBeOnTheScreen();
  });
});

describe('queue', () => {
  test("a report written offline is on its guide's map, as waiting", async () => {
    const { restartApp } = await renderForm();
    await queueReport();

    await restartApp('/map');

    expect(
      (await openSheet(REPORT_MARKER)).getByText('Waiting to post')
    ).toBeOnTheScreen();
  });

  test('a report written offline is posted once on reconnect', async () => {
    const { guide, setOnline, sheet } = await openQueuedReport();

    await setOnline(true);

    await waitUntilPosted(sheet);
    expect(await guide.readOwnReports()).toMatchObject([
      { insectId: 'caddis' },
    ]);
  });

  test.each([
    ['an earlier read resolves after the post', delayFirstReportRead],
    ['the read after the post fails', failReportReads],
  ])('a posted report stays on the map when %s', async (_case, mockFetch) => {
    const app = await openQueuedReport();
    const fetchSpy = mockFetch(app);
    try {
      await app.setOnline(true);

      await waitUntilPosted(app.sheet);
      expect(listMarkerLabels()).toContain(REPORT_MARKER);
    } finally {
      fetchSpy.mockRestore();
    }
  });

  test('a revoked guide is told that the report was refused', async () => {
    const angler = await requestTestUser('free');
    const login = { ...angler, profile: { ...angler.profile, role: 'guide' } };
    const { setOnline } = await renderForm({ login });
    await queueReport();

    await setOnline(true);

    expect(
      await screen.findByText('This account is no longer verified as a guide.')
    ).toBeOnTheScreen();
  });

  test('a guide withdraws a posted report', async () => {
    const guide = await connectReportClient();
    const location = await reserveReportArea();
    await guide.postReport(location);
    await renderApp('/map', { login: guide.login, location });
    await openSheet('Guide report: Mayfly dun');

    await pressButton('Withdraw report');
    await pressButton('Withdraw');

    await waitFor(async () => expect(await guide.readOwnReports()).toEqual([]));
    expect(listMarkerLabels()).not.toContain('Guide report: Mayfly dun');
  });
});
