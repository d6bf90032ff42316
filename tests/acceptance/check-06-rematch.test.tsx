import { screen, waitFor } from '@testing-library/react-native';
import { collection, getDocs, orderBy, query } from 'firebase/firestore/lite';

import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import { getMatchHeadings, rematchHatch } from '@/tests/helpers/hatchActions';
import { pressButton, renderApp } from '@/tests/helpers/renderApp';

let app;
beforeEach(async () => {
  app = await renderApp('/journal', {
    login: 'subscriber',
    records: createHatchInputs({ riseType: 'subsurface' }),
  });
  await pressButton(/^Mayfly dun/);
  await rematchHatch('Sipping');
  await screen.findByText('2 matches');
});

test('a re-match with sipping is shown before the first match', () => {
  expect(getMatchHeadings()).toEqual(['Sipping', 'Bulging']);
});

test('both matches reach the server', async () => {
  const matches = collection(
    app.services.firebase.firestore,
    `users/${app.userId}/matches`
  );

  await waitFor(async () => {
    const { docs } = await getDocs(
      query(matches, orderBy('createdAt', 'desc'))
    );
    expect(docs.map((match) => match.get('riseType'))).toEqual([
      'sipping',
      'subsurface',
    ]);
  });
});
