export interface Clock {
  /** Returns the current time in milliseconds since the Unix epoch. */
  getNow(): number;
}

export const systemClock: Clock = { getNow: () => Date.now() };
