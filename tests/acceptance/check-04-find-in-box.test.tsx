import { screen } from '@testing-library/react-native';

import { findSlot, openWithKit } from '@/tests/helpers/flyBoxActions';
import { OLIVE_DUN_MATCH_PATH } from '@/tests/helpers/identifyActions';
import { pressButton } from '@/tests/helpers/renderApp';

test('"Find in box" opens the Fly Box with the slot of the first fly highlighted', async () => {
  await openWithKit(OLIVE_DUN_MATCH_PATH);
  await screen.findByText('Box 2, row C, slot 4');

  await pressButton('Find in box');

  expect(await findSlot(/^Row/, { checked: true })).toHaveAccessibleName(
    'Row C, slot 4, Sparkle Dun #18, 1 left'
  );
  expect(screen.getByRole('radio', { name: '2 · Dries' })).toBeChecked();
});
