import type { KeyQuestion } from './question';

/** The questions for an insect with full wings. */
export const WINGED_QUESTIONS = {
  wingPosture: {
    text: 'How does it hold its wings?',
    hint: 'Wait until it sits still.',
    answers: [
      {
        label: 'Upright',
        detail: 'Pressed together above the back, like a sail.',
        specimen: { insectId: 'mayfly', stage: 'dun' },
        nextQuestionId: 'uprightWingTails',
      },
      {
        label: 'Like a tent',
        detail: 'Sloping down over the body, like a moth.',
        specimen: { insectId: 'caddis', stage: 'adult' },
      },
      {
        label: 'Along its back',
        detail: 'Lying flat, or close to the body.',
        specimen: { insectId: 'stonefly', stage: 'adult' },
        nextQuestionId: 'flatWingBody',
      },
      {
        label: 'Out to the sides',
        detail: 'Spread like an airplane.',
        specimen: { insectId: 'mayfly', stage: 'spinner' },
        nextQuestionId: 'spreadWingBody',
      },
    ],
  },
  uprightWingTails: {
    text: 'Does it have long tails?',
    hint: 'They are as fine as hair, so look against a plain background.',
    answers: [
      {
        label: 'Two or three tails',
        detail: 'On a slim body that curves upward.',
        specimen: { insectId: 'mayfly', stage: 'dun' },
        nextQuestionId: 'wingClarity',
      },
      {
        label: 'No tails',
        detail: 'A long, straight body like a matchstick.',
        specimen: { insectId: 'damselfly', stage: 'adult' },
      },
    ],
  },
  wingClarity: {
    text: 'Can you see through the wings?',
    hint: 'Hold it up to the light.',
    answers: [
      {
        label: 'No, they are cloudy',
        detail: 'Dull gray, cream or mottled.',
        specimen: { insectId: 'mayfly', stage: 'dun' },
      },
      {
        label: 'Yes, they are clear',
        detail: 'Glassy, on a thin and shiny body.',
        specimen: { insectId: 'mayfly', stage: 'spinner' },
      },
    ],
  },
  flatWingBody: {
    text: 'What is its body like?',
    hint: 'Look at the waist, the legs and the tail end.',
    answers: [
      {
        label: 'Long and flat',
        detail: 'Two tails, sometimes hidden by the wings.',
        specimen: { insectId: 'stonefly', stage: 'adult' },
      },
      {
        label: 'Like a mosquito',
        detail: 'Two short wings, thin legs and no tails.',
        specimen: { insectId: 'midge', stage: 'adult' },
      },
      {
        label: 'Pinched at the waist',
        detail: 'A round rear end and elbowed antennae.',
        specimen: { insectId: 'ant', stage: 'any' },
      },
      {
        label: 'Built to jump',
        detail: 'Thick, folded hind legs.',
        specimen: { insectId: 'grasshopper', stage: 'any' },
      },
    ],
  },
  spreadWingBody: {
    text: 'What is behind the wings?',
    hint: 'Look at the body and the tail end.',
    answers: [
      {
        label: 'Long, fine tails',
        detail: 'Two or three, on a thin, shiny body.',
        specimen: { insectId: 'mayfly', stage: 'spinner' },
      },
      {
        label: 'A long, sturdy body',
        detail: 'No long tails, and huge eyes.',
        specimen: { insectId: 'dragonfly', stage: 'adult' },
      },
      {
        label: 'A matchstick body',
        detail: 'No long tails, and eyes set wide apart.',
        specimen: { insectId: 'damselfly', stage: 'adult' },
      },
      {
        label: 'A tiny body',
        detail: 'No tails, and legs like a mosquito.',
        specimen: { insectId: 'midge', stage: 'adult' },
      },
    ],
  },
} satisfies Record<string, KeyQuestion>;
