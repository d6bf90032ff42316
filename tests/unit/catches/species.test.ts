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

test('offers no second spelling of a known species', () => {
  expect(searchSpecies(SPECIES_NAMES, ' BROWN  trout ')).toEqual({
    matches: ['Brown trout'],
    newName: null,
  });
});

test('offers an unknown species as a clean name', () => {
  expect(searchSpecies(SPECIES_NAMES, ' tiger  trout ')).toEqual({
    matches: [],
    newName: 'Tiger trout',
  });
});
