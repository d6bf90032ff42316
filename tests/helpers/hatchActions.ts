import { screen } from '@testing-library/react-native';

import { RISE_LABELS } from '@/lib/domain/angling';

import { createHatchInputs } from './factories/hatch';
import { enterText, pressButton, pressControl, renderApp } from './renderApp';

export function openHatch(options = {}) {
  return renderApp('/hatches/hatch-1', {
    login: 'subscriber',
    isOnline: false,
    records: createHatchInputs(),
    ...options,
  });
}

export async function rematchHatch(riseLabel) {
  await pressButton('Re-match');
  await pressControl('radio', new RegExp(`^${riseLabel}`));
  await pressButton('Show my flies');
}

/** Returns the rise of each match on the hatch's screen, from the top. */
export function getMatchHeadings() {
  const headings = screen
    .getAllByRole('heading')
    .map(({ props }) => props.children);
  return headings.filter((heading) =>
    Object.values(RISE_LABELS).includes(heading)
  );
}

export async function submitCoordinates(text) {
  await enterText('Coordinates', text);
  await pressButton('Use this pin');
}
