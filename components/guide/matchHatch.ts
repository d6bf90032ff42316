import { openRiseReading } from '@/components/identify/openRiseReading';
import type { NamedHatch } from '@/lib/domain/catalog/namedHatch';

/** Starts a manual identification with the usual stage, size and color of `hatch`. */
export function matchHatch(hatch: NamedHatch): void {
  const { id, specimen, hookSize, color } = hatch;
  openRiseReading(specimen, { hookSize, color, hatchId: id });
}
