import type { Position } from '@/lib/domain/position';

export interface LocationFix extends Position {
  /** Null when the device does not report it. */
  accuracyM: number | null;
  fixedAt: number;
}

export interface LocationProvider {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Resolves to the unsubscribe function. Rejects when location services are off. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
}
