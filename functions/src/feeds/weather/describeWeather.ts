interface Phenomenon {
  /** The METAR codes that one weather group must contain. */
  codes: string[];
  label: string;
  hasIntensity: boolean;
}

/** In order of precedence. */
const PHENOMENA: Phenomenon[] = [
  { codes: ['TS'], label: 'Thunderstorm', hasIntensity: false },
  { codes: ['GR'], label: 'Hail', hasIntensity: false },
  { codes: ['FZ', 'RA'], label: 'Freezing rain', hasIntensity: true },
  { codes: ['FZ', 'DZ'], label: 'Freezing drizzle', hasIntensity: true },
  { codes: ['PL'], label: 'Sleet', hasIntensity: true },
  { codes: ['RA', 'SN'], label: 'Rain and snow', hasIntensity: true },
  { codes: ['SN'], label: 'Snow', hasIntensity: true },
  { codes: ['SG'], label: 'Snow', hasIntensity: true },
  { codes: ['GS'], label: 'Snow pellets', hasIntensity: true },
  { codes: ['RA'], label: 'Rain', hasIntensity: true },
  { codes: ['DZ'], label: 'Drizzle', hasIntensity: true },
  { codes: ['UP'], label: 'Precipitation', hasIntensity: true },
  { codes: ['FG'], label: 'Fog', hasIntensity: false },
];

/** From the greatest cover to the least. */
const SKY_COVERS = [
  { codes: ['OVX', 'VV'], label: 'Sky obscured' },
  { codes: ['OVC'], label: 'Overcast' },
  { codes: ['BKN'], label: 'Mostly cloudy' },
  { codes: ['SCT'], label: 'Partly cloudy' },
  { codes: ['FEW'], label: 'Mostly clear' },
  { codes: ['CLR', 'SKC', 'CAVOK'], label: 'Clear' },
];

const INTENSITY_LABELS: Partial<Record<string, string>> = {
  '-': 'Light',
  '+': 'Heavy',
};
const VICINITY_CODE = 'VC';

function matchesPhenomenon(group: string, { codes }: Phenomenon): boolean {
  const groupCodes: string[] = group.match(/[A-Z]{2}/g) ?? [];
  return (
    !groupCodes.includes(VICINITY_CODE) &&
    codes.every((code) => groupCodes.includes(code))
  );
}

/**
 * Describes the precipitation or fog in `weatherGroups`, such as `-RA`, or else the
 * greatest of `skyCoverCodes`. Returns null when neither is reported.
 */
export function describeWeather(
  weatherGroups: string[],
  skyCoverCodes: string[]
): string | null {
  for (const phenomenon of PHENOMENA) {
    const group = weatherGroups.find((candidate) =>
      matchesPhenomenon(candidate, phenomenon)
    );
    if (group === undefined) continue;
    const intensity = phenomenon.hasIntensity && INTENSITY_LABELS[group[0]];
    return intensity
      ? `${intensity} ${phenomenon.label.toLowerCase()}`
      : phenomenon.label;
  }
  return (
    SKY_COVERS.find(({ codes }) =>
      codes.some((code) => skyCoverCodes.includes(code))
    )?.label ?? null
  );
}
