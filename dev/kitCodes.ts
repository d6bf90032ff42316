/** Each works once per run of the emulators. */
export const SAMPLE_KIT_CODES = [
  'AAAA-AAAA-AAAA-AAAA',
  'CCCC-CCCC-CCCC-CCCC',
  'DDDD-DDDD-DDDD-DDDD',
];
