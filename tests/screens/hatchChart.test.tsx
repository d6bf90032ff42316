import { screen } from '@testing-library/react-native';

import {
  createAfternoonScenario,
  NEW_ZEALAND_FIX,
} from '@/tests/helpers/hatchScenarios';
import { chooseRise } from '@/tests/helpers/identifyActions';
import {
  findButton,
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';

const APRIL = createAfternoonScenario(4);

describe('the hatch chart', () => {
  test('names the months of each row', async () => {
    await renderApp('/', APRIL);

    await pressButton('Hatch chart');

    expect(
      await findButton(
        'Blue-winged Olive, March to May and September to November, #18–22, Olive'
      )
    ).toBeOnTheScreen();
  });

  test('shows another region without changing Home', async () => {
    await renderApp('/', APRIL);
    await pressButton('Hatch chart');
    await pressButton('Rockies');
    await pressControl('radio', /^Northeast/);
    await screen.findByText('Hendrickson');

    await pressButton('Back');

    expect(await screen.findByText('Rockies · April')).toBeOnTheScreen();
  });

  test('filters by month', async () => {
    await renderApp('/hatch-chart', APRIL);

    await pressButton('All year');
    await pressControl('radio', 'December');

    expect(await findButton(/, #\d+–\d+, /)).toHaveAccessibleName(/^Midge/);
  });

  test('says when the angler is outside the covered regions', async () => {
    await renderApp('/hatch-chart', { ...APRIL, location: NEW_ZEALAND_FIX });

    expect(
      await screen.findByText('No hatch calendar where you are')
    ).toBeOnTheScreen();
  });

  test("shows a hatch's hours in its details", async () => {
    await renderApp('/hatch-chart', APRIL);

    await pressButton(/^Blue-winged Olive/);

    expect(await screen.findByText('11 AM–4 PM')).toBeOnTheScreen();
  });

  test('matches a hatch that is out of season under its own name', async () => {
    await renderApp('/hatch-chart', APRIL);

    await pressButton(/^Callibaetis/);
    await pressButton('Match this hatch');
    await chooseRise('Sipping');

    expect(screen.getByText('Probably Callibaetis')).toBeOnTheScreen();
  });
});
