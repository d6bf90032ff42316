import { act, screen } from '@testing-library/react-native';

import { getPlayer } from '@/tests/helpers/getPlayer';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';

const FREE_PATH = '/learn/improved-clinch';
const PAID_PATH = '/learn/blood';
const OFFLINE = { isOnline: false };

function advanceVideoTo(timeSeconds) {
  return act(async () => getPlayer().advanceTo(timeSeconds));
}

describe('list', () => {
  test('shows only the selected category', async () => {
    await renderApp('/learn', OFFLINE);

    await pressControl('radio', 'Seasons');

    expect(await screen.findByText('Winter')).toBeOnTheScreen();
    expect(screen.queryByText('Davy knot')).toBeNull();
  });

  test('marks a paid tutorial as a preview for a free user', async () => {
    await renderApp('/learn', OFFLINE);

    expect(
      await screen.findByRole('button', { name: /^Davy knot.*Preview$/ })
    ).toBeOnTheScreen();
  });

  test('opens a tutorial, which loops', async () => {
    await renderApp('/learn', OFFLINE);

    await pressButton(/^Improved clinch/);

    expect(getPlayer()).toMatchObject({ playing: true, loop: true });
  });

  test('is offered for an unknown tutorial ID', async () => {
    await renderApp('/learn/unknown', OFFLINE);

    await pressButton('See all tutorials');

    expect(await screen.findByText('Knots that hold')).toBeOnTheScreen();
  });
});

describe('player', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp(FREE_PATH, OFFLINE);
  });

  test('the step text follows the video', async () => {
    await advanceVideoTo(6);

    expect(
      screen.getByLabelText(/^Step 2 of 5\. Wrap the tag/)
    ).toBeOnTheScreen();
  });

  test('Next step seeks to the start of the next step', async () => {
    await pressButton('Next step');

    expect(getPlayer().currentTime).toBe(5);
  });

  test('Previous step seeks to the start of the previous step', async () => {
    await advanceVideoTo(17);

    await pressButton('Previous step');

    expect(getPlayer().currentTime).toBe(10);
  });

  test('a chosen step pauses at its end', async () => {
    await pressButton('Next step');

    await advanceVideoTo(9.5);

    expect(getPlayer().playing).toBe(false);
  });

  test('Play continues past the end of a chosen step', async () => {
    await pressButton('Next step');
    await advanceVideoTo(9.5);

    await pressButton('Play');
    await advanceVideoTo(9.6);

    expect(getPlayer().playing).toBe(true);
  });

  test('Next step is disabled on the last step', async () => {
    await advanceVideoTo(21);

    expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
  });

  test('Half speed halves the playback rate', async () => {
    await pressControl('switch', 'Half speed');

    expect(getPlayer().playbackRate).toBe(0.5);
  });

  test('Half speed leaves a paused video paused', async () => {
    await pressButton('Pause');

    await pressControl('switch', 'Half speed');

    expect(getPlayer().playing).toBe(false);
  });

  test('Left-handed still mirrors the video after a restart', async () => {
    await pressControl('switch', 'Left-handed');

    await app.restartApp(FREE_PATH);

    expect(screen.getByLabelText('Improved clinch animation')).toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
  });

  test('Try again replaces a failed player', async () => {
    await act(async () => getPlayer().failPlayback());

    await pressButton('Try again');

    expect(getPlayer()).toMatchObject({ status: 'readyToPlay', playing: true });
  });

  test('reduced motion turns off automatic playback', async () => {
    const reducedMotion = jest
      .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
      .mockReturnValue(true);

    await app.restartApp(FREE_PATH);
    const { playing } = getPlayer();
    reducedMotion.mockRestore();

    expect(playing).toBe(false);
  });
});

describe('paid tutorial', () => {
  test('the preview restarts after two steps', async () => {
    await renderApp(PAID_PATH, OFFLINE);

    await advanceVideoTo(9.5);

    expect(getPlayer().currentTime).toBe(0);
  });

  test('the preview hides the text of later steps', async () => {
    await renderApp(PAID_PATH, OFFLINE);

    await advanceVideoTo(26);

    expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
    expect(screen.queryByText(/Trim both tags/)).toBeNull();
  });

  test('stepping past the preview opens the paywall', async () => {
    await renderApp(PAID_PATH, OFFLINE);

    await pressButton('Next step');
    await pressButton('Unlock the next step');

    expect(
      await screen.findByText('Learn every knot and rig')
    ).toBeOnTheScreen();
  });

  test('the video pauses behind the paywall', async () => {
    await renderApp(PAID_PATH, OFFLINE);

    await pressButton('Unlock all tutorials');

    expect(getPlayer().playing).toBe(false);
  });

  test('a subscriber reaches the last step', async () => {
    await renderApp(PAID_PATH, { ...OFFLINE, login: 'subscriber' });

    await advanceVideoTo(26);

    expect(screen.getByText('Step 6 of 6')).toBeOnTheScreen();
  });
});
