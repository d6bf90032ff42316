import type { KeyQuestion } from './question';

/** The questions for an insect whose wings are still unfolding or are under a shell. */
export const CONCEALED_WING_QUESTIONS = {
  emergerBody: {
    text: 'Can you see tails or legs?',
    hint: 'Float it in a little water so that it opens out.',
    answers: [
      {
        label: 'Two or three tails',
        detail: 'Climbing out of a split skin.',
        specimen: { insectId: 'mayfly', stage: 'emerger' },
      },
      {
        label: 'Long legs, no tails',
        detail: 'Plump, with legs and antennae swept back.',
        specimen: { insectId: 'caddis', stage: 'emerger' },
      },
      {
        label: 'Neither',
        detail: 'A slim, ringed comma with a swollen head end.',
        specimen: { insectId: 'midge', stage: 'emerger' },
      },
    ],
  },
  hindLegs: {
    text: 'What are its hind legs like?',
    hint: 'Compare the last pair with the others.',
    answers: [
      {
        label: 'Short, for walking',
        detail: 'The shell halves meet in a straight line.',
        specimen: { insectId: 'beetle', stage: 'any' },
      },
      {
        label: 'Fringed, for rowing',
        detail: 'Long and held out like oars.',
        specimen: { insectId: 'water_boatman', stage: 'any' },
      },
      {
        label: 'Thick, for jumping',
        detail: 'Folded high above its back.',
        specimen: { insectId: 'grasshopper', stage: 'any' },
      },
    ],
  },
} satisfies Record<string, KeyQuestion>;
