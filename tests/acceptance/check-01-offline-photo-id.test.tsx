import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/tests/helpers/renderApp';

// The 3-second limit is measured by `npm run bench`.
test('an offline photo of a mayfly nymph gives three candidates with no network call', async () => {
  await renderApp('/', { login: 'subscriber', isOnline: false });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await pressButton('Identify');
  await pressButton('Take photo');
  await pressButton('Identify this');

  expect(
    await screen.findByRole('radio', { name: /^Mayfly nymph/ })
  ).toBeChecked();
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(fetchSpy).not.toHaveBeenCalled();
});
