import {
  formatGaugeName,
  formatStationName,
} from '@/functions/src/feeds/stationName';

test.each([
  ['SACRAMENTO R A FREEPORT CA', 'Sacramento River at Freeport, CA'],
  [
    'Madison River bl Ennis Lake nr McAllister MT',
    'Madison River below Ennis Lake near McAllister, MT',
  ],
  ['FRYINGPAN RIVER NEAR RUEDI, CO.', 'Fryingpan River near Ruedi, CO'],
  ['MCALEER CREEK  AT NE 46TH ST, WA', 'McAleer Creek at NE 46th St, WA'],
  ['C-51 CANAL AT S-155', 'C-51 Canal at S-155'],
  ['SAMMAMISH RIVER AT 145TH ST', 'Sammamish River at 145th St'],
  ['RÍO PIEDRAS AT EL SEÑORIAL, PR', 'Río Piedras at El Señorial, PR'],
])('formats the gauge name %s', (name, expectedName) => {
  expect(formatGaugeName(name)).toBe(expectedName);
});

test('shortens a long gauge name to 80 characters and keeps its state', () => {
  expect(formatGaugeName(`${'LONG '.repeat(30)}MT`)).toMatch(/^.{76}, MT$/);
});

test('formats an airport name', () => {
  expect(formatStationName('BOZEMAN GALLATIN FLD AP')).toBe(
    'Bozeman Gallatin Field Airport'
  );
});
