import { screen } from '@testing-library/react-native';

import { requestTestUser } from '@/dev/scenario';
import { enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';
import { readStoredRecords } from '@/tests/helpers/storedRecords';

test.each([
  ['metric', '5,000 mm', 'Enter a length from 5 to 150 cm.'],
  ['metric', '500', 'Enter a length from 5 to 150 cm.'],
  ['imperial', '5,000', 'Enter a length from 2 to 59 in.'],
])(
  'in %s units, the length "%s" blocks Save with the range',
  async (displayUnits, text, expectedMessage) => {
    const login = await requestTestUser('free', { displayUnits });
    const { services } = await renderApp('/catches/new', {
      login,
      isOnline: false,
    });

    await enterText('Length', text);
    await pressButton('Save catch');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readStoredRecords(services, 'catches')).toEqual([]);
  }
);
