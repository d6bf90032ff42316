import {
  listSpeciesChoices,
  searchSpecies,
  SPECIES_NAMES,
} from '@/lib/domain/catches/species';
import { createCatch } from '@/tests/helpers/factories/catch';

test('lists the caught species first, by frequency', () => {
  const catches = ['Bluegill', 'Carp', 'Carp'].map((species) =>
    createCatch({ species })
  );

  expect(listSpeciesChoices(catches).slice(0, 3)).toEqual([
    'Carp',
    'Bluegill',
    'Rainbow trout',
  ]);
});

test.each([' BROWN  trout ', 'Brown-trout', 'brown trout.'])(
  'does not offer %j as a second spelling',
  (query) => {
    expect(searchSpecies(SPECIES_NAMES, query)).toEqual({
      matches: ['Brown trout'],
      newName: null,
    });
  }
);

test.each([
  ['browns', 'Brown trout'],
  ['trout, brown', 'Brown trout'],
  ['small mouth', 'Smallmouth bass'],
])('the search %j finds %s', (query, expectedName) => {
  expect(searchSpecies(SPECIES_NAMES, query).matches).toEqual([expectedName]);
});

test('offers an unknown species as a clean name', () => {
  expect(searchSpecies(SPECIES_NAMES, ' tiger  trout ')).toEqual({
    matches: [],
    newName: 'Tiger trout',
  });
});
