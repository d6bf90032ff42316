import { MoonPhase as getMoonElongation } from 'astronomy-engine';
import { z } from 'zod';

export const moonPhaseSchema = z.enum([
  'new',
  'waxing_crescent',
  'first_quarter',
  'waxing_gibbous',
  'full',
  'waning_gibbous',
  'last_quarter',
  'waning_crescent',
]);
export type MoonPhase = z.infer<typeof moonPhaseSchema>;

export const MOON_PHASE_LABELS: Record<MoonPhase, string> = {
  new: 'New moon',
  waxing_crescent: 'Waxing crescent',
  first_quarter: 'First quarter',
  waxing_gibbous: 'Waxing gibbous',
  full: 'Full moon',
  waning_gibbous: 'Waning gibbous',
  last_quarter: 'Last quarter',
  waning_crescent: 'Waning crescent',
};

/** Each phase covers 45° of elongation, centered on its exact instant. */
export function getMoonPhase(instant: number): MoonPhase {
  const phases = moonPhaseSchema.options;
  const elongationDegrees = getMoonElongation(new Date(instant));
  return phases[Math.round(elongationDegrees / 45) % phases.length];
}
