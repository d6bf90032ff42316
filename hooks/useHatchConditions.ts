import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { getBoundsAround } from '@/lib/domain/feeds/gridCell';
import type { HatchConditions } from '@/lib/domain/hatches/likelyHatches';
import {
  findProbableHatch,
  type ProbableHatch,
} from '@/lib/domain/hatches/probableHatch';
import { findRegion } from '@/lib/domain/hatches/region';
import { getMonthNumber } from '@/lib/domain/hatches/season';
import {
  findWaterReading,
  MAX_READING_DISTANCE_KM,
  type WaterReading,
} from '@/lib/domain/hatches/waterReading';
import type { Observation } from '@/lib/domain/matching/observation';
import { idSchema } from '@/lib/domain/records/fields';

import { useCatalog } from './useCatalog';
import { useFlowStations } from './useFlowStations';
import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useRegion } from './useRegion';

/** Returns null without a current reading, and when the angler is in one region and has chosen another. */
export function useWaterReading(): WaterReading | null {
  const { region, position } = useRegion();
  const now = useNow();
  const catches = useRecords('catches');
  const isFocused = useIsFocused();
  const stations = useFlowStations(
    position && isFocused
      ? getBoundsAround(position, MAX_READING_DISTANCE_KM)
      : null
  ).data?.stations;

  return useMemo(() => {
    const localRegion = position && findRegion(position);
    if (localRegion !== null && localRegion !== region) return null;
    return findWaterReading({
      catches,
      stations: stations ?? [],
      position,
      now,
    });
  }, [catches, now, position, region, stations]);
}

/** Returns null while the region is unknown. */
export function useHatchConditions(): HatchConditions | null {
  const { region } = useRegion();
  const now = useNow();
  const reading = useWaterReading();
  if (region === null) return null;
  return {
    region,
    month: getMonthNumber(now),
    hour: new Date(now).getHours(),
    waterTempC: reading?.waterTempC ?? null,
  };
}

/** The route's `hatchId` parameter names the hatch that the angler started from, if any. */
export function useProbableHatch(
  observation: Observation
): ProbableHatch | null {
  const catalog = useCatalog();
  const conditions = useHatchConditions();
  const { data: hatchId } = idSchema.safeParse(useLocalSearchParams().hatchId);
  return findProbableHatch(catalog, observation, conditions, hatchId);
}
