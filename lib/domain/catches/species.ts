/** The species that have an illustration, the most commonly caught first. */
export const SPECIES_NAMES = [
  'Rainbow trout',
  'Brown trout',
  'Brook trout',
  'Cutthroat trout',
  'Mountain whitefish',
  'Arctic grayling',
  'Steelhead',
  'Bull trout',
  'Lake trout',
  'Golden trout',
  'Atlantic salmon',
  'Smallmouth bass',
  'Largemouth bass',
  'Bluegill',
];
