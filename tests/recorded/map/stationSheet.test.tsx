import { storeRecordedFlowStations } from '@/tests/helpers/feeds/recordedUsgs';
import { openSheet } from '@/tests/helpers/mapActions';
import { renderApp } from '@/tests/helpers/renderApp';

let stations;
beforeAll(async () => {
  stations = await storeRecordedFlowStations();
});

async function openStationSheet(namePattern, now = Date.now()) {
  const { lat, lon } = stations.find(({ name }) => namePattern.test(name));
  // The list has a row for a station that the map would cluster with a synthetic neighbor.
  await renderApp('/map', {
    login: 'free',
    location: { lat, lon, accuracyM: 8 },
    hasMapsKey: false,
    now,
  });
  return openSheet(namePattern);
}

test('the Potomac shows its flow and water temperature', async () => {
  const sheet = await openStationSheet(/^Potomac River/);

  expect(sheet.getByText('1,940 cfs')).toBeOnTheScreen();
  expect(sheet.getByText('56.1 °F')).toBeOnTheScreen();
});

test('the Sacramento shows its flow and the age of that reading', async () => {
  const sheet = await openStationSheet(
    /^Sacramento River at Freeport/,
    Date.parse('2026-10-07T07:30Z')
  );

  expect(sheet.getByText('16,200 cfs')).toBeOnTheScreen();
  expect(sheet.getByText(/^Read 2 hours ago/)).toBeOnTheScreen();
});

test.each([
  [/^Tres Pinos Creek/, '0 cfs'],
  [/^Trinity River near Burnt Ranch/, 'No longer measured'],
  [/^Yellowstone River at Billings/, 'Ice at the gauge'],
])('the sheet of %s shows "%s"', async (namePattern, expectedText) => {
  const sheet = await openStationSheet(namePattern);

  expect(sheet.getByText(expectedText)).toBeOnTheScreen();
});
