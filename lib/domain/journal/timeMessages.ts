/** The errors of the date and time field, in the hatch and catch forms. */
export const TIME_MESSAGES = {
  beforeEpoch: 'Choose a date in 1970 or later.',
  inFuture: "That time hasn't happened yet.",
};
