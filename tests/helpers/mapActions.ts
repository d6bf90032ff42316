import { act, screen, within } from '@testing-library/react-native';

import { getBoundsCenter } from '@/lib/domain/map/bounds';

import { pressButton, pressControl } from './renderApp';

function getMapProps() {
  return screen.getAllByTestId('map-view').at(-1).props;
}

/** Returns the position to which the app last moved the map. */
export function getMapTarget() {
  return getBoundsCenter(getMapProps().targetBounds);
}

export function dragMap(bounds) {
  return act(async () => getMapProps().onBoundsChange(bounds, true));
}

export function tapMap(position) {
  return act(async () => getMapProps().onPress(position));
}

export function toggleLayer(name) {
  return pressControl('checkbox', name);
}

export function listMarkerLabels() {
  return screen
    .queryAllByTestId('map-marker')
    .map(({ props }) => props.accessibilityLabel);
}

/** Presses a marker or a list row, and resolves to queries within its sheet. */
export async function openSheet(name) {
  await pressButton(name);
  return within(await screen.findByTestId('map-sheet'));
}

/** Fills Report Hatch with a moderate hatch of adult caddisflies. */
export async function fillReport() {
  await pressButton(/^Insect/);
  await pressControl('radio', 'Caddisfly adult');
  await pressControl('radio', 'Moderate');
}
