const MIN_WARM_WATER_TEMP_C = 20;

/** Returns true when the water is warm enough to endanger a released trout. */
export function isWarmWater(waterTempC: number | null): boolean {
  return waterTempC !== null && waterTempC >= MIN_WARM_WATER_TEMP_C;
}
