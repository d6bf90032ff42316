import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './renderApp';

export const DUN_MATCH_PATH =
  '/identify/result?insectId=mayfly&stage=dun&riseType=sipping';
export const OLIVE_DUN_MATCH_PATH = `${DUN_MATCH_PATH}&hookSize=18&color=olive`;

/** Picks the photo at `uri` from the gallery and accepts the proposed crop. */
export async function identifyGalleryPhoto(services, uri) {
  services.gallery.pickPhoto.mockResolvedValueOnce({ uri, exif: {} });
  await pressButton(/gallery/i);
  await pressButton('Identify this');
}

export async function chooseRise(riseLabel) {
  await pressControl('radio', new RegExp(`^${riseLabel}`));
  await pressButton('Show my flies');
  await screen.findByText('Tie this on');
}

/** Returns the label of each fly on Match Result, such as "RS2 #20, Box 1, row F, slot 1". */
export function getMatchedFlyLabels() {
  return screen
    .getAllByLabelText(/^[^.,]+ #\d+/)
    .map(({ props }) => props.accessibilityLabel);
}
