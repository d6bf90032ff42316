import seedrandom from 'seedrandom';

export interface Random {
  /** Returns a number in [min, max). */
  getNumberInRange(min: number, max: number): number;
  /** Returns a number in [-amplitude, amplitude). */
  getJitter(amplitude: number): number;
}

/** Equal seeds give equal sequences, so each render is reproducible. */
export function createRandom(seed: string): Random {
  const getNext = seedrandom(seed);
  const getNumberInRange = (min: number, max: number): number =>
    min + getNext() * (max - min);
  return {
    getNumberInRange,
    getJitter: (amplitude) => getNumberInRange(-amplitude, amplitude),
  };
}
