import {
  INSECT_ILLUSTRATIONS,
  INSECT_THUMBNAILS,
} from '@/assets/illustrations/insects';
import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import {
  getObservation,
  listTraits,
} from '@/lib/domain/journal/identification';
import type { Observation } from '@/lib/domain/matching/observation';
import type { Hatch } from '@/lib/domain/records/hatch';
import { getSpecimenKey } from '@/lib/domain/specimen';

import { useCatalog } from './useCatalog';
import { useRecord } from './useRecords';

interface HatchInsect {
  observation: Observation | null;
  name: string;
  traits: string[];
  photoRemoteKey: string | null;
  illustration: number;
  thumbnail: number;
}

/** Records sync one by one, so a hatch can be on a device without its identification. */
const UNKNOWN_INSECT: HatchInsect = {
  observation: null,
  name: 'Unknown insect',
  traits: [],
  photoRemoteKey: null,
  illustration: SCENE_ILLUSTRATIONS['empty-search'],
  thumbnail: SCENE_ILLUSTRATIONS['empty-search'],
};

export function useHatchInsect(hatch: Hatch): HatchInsect {
  const catalog = useCatalog();
  const identification = useRecord('identifications', hatch.identificationId);
  if (!identification) return UNKNOWN_INSECT;

  const observation = getObservation(identification);
  const specimenKey = getSpecimenKey(observation.specimen);
  return {
    observation,
    name: formatSpecimen(catalog, observation.specimen),
    traits: listTraits(observation),
    photoRemoteKey: identification.photoRemoteKey,
    illustration: INSECT_ILLUSTRATIONS[specimenKey],
    thumbnail: INSECT_THUMBNAILS[specimenKey],
  };
}
