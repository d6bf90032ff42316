import { MISSING_REASON_LABELS, type FlowStation } from '../feeds/flowStation';
import { formatMeasurement } from '../units/format';
import type { DisplayUnits } from '../user';

export interface StationReading {
  label: string;
  /** The value, or the reason why there is none. */
  text: string;
  hasValue: boolean;
}

const NO_READING: StationReading = {
  label: 'Flow',
  text: 'No reading',
  hasValue: false,
};

/** Returns flow, then water temperature, without those that the station does not measure. Never empty. */
export function listStationReadings(
  station: FlowStation,
  units: DisplayUnits
): StationReading[] {
  const sensors = [
    {
      label: 'Flow',
      quantity: 'flow',
      value: station.flowCfs,
      reason: station.flowMissingReason,
    },
    {
      label: 'Water temp',
      quantity: 'temperature',
      value: station.waterTempC,
      reason: station.waterTempMissingReason,
    },
  ] as const;

  const readings = sensors.flatMap(
    ({ label, quantity, value, reason }): StationReading[] => {
      if (value !== null)
        return [
          {
            label,
            text: formatMeasurement(quantity, value, units),
            hasValue: true,
          },
        ];
      return reason
        ? [{ label, text: MISSING_REASON_LABELS[reason], hasValue: false }]
        : [];
    }
  );
  return readings.length > 0 ? readings : [NO_READING];
}
