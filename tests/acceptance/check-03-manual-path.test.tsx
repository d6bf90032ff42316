import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import {
  chooseRise,
  getMatchedFlyLabels,
} from '@/tests/helpers/identifyActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';

function getFlyType(label) {
  return bundledCatalog.flyPatterns.find(({ name }) =>
    label.startsWith(`${name} #`)
  ).type;
}

test('a caddisfly emerger with subsurface rises lists at most five emergers or nymphs', async () => {
  await renderApp('/', { login: 'subscriber', isOnline: false });

  await pressButton('Identify');
  await pressButton('Manual Selection');
  await pressButton('Caddisfly emerger');
  await chooseRise('Bulging');

  const flyTypes = getMatchedFlyLabels().map(getFlyType);
  expect(flyTypes.length).toBeLessThanOrEqual(5);
  expect(['emerger', 'nymph']).toEqual(expect.arrayContaining(flyTypes));
});
