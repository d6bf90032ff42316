import { screen } from '@testing-library/react-native';

/** Returns the fake player of the mounted video. */
export function getPlayer() {
  return screen.getByTestId('video', { includeHiddenElements: true }).props
    .player;
}
