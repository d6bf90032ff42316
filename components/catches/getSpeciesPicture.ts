import { FISH_ILLUSTRATIONS } from '@/assets/illustrations/fish';
import { SPECIES_NAMES } from '@/lib/domain/catches/species';

export function getSpeciesPicture(species: string): number {
  return SPECIES_NAMES.includes(species)
    ? FISH_ILLUSTRATIONS[species.toLowerCase().replaceAll(' ', '-')]
    : FISH_ILLUSTRATIONS.other;
}
