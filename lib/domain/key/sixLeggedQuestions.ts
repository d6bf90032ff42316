import type { KeyQuestion } from './question';

/** The questions for a wingless insect with six legs. */
export const SIX_LEGGED_QUESTIONS = {
  case: {
    text: 'Does it live in a case?',
    hint: 'A case is a tube of sand, pebbles or bits of plant.',
    answers: [
      {
        label: 'Yes, in a case',
        detail: 'Only the head and legs stick out.',
        specimen: { insectId: 'caddis', stage: 'larva' },
      },
      {
        label: 'No case',
        detail: 'You can see its whole body.',
        specimen: { insectId: 'mayfly', stage: 'nymph' },
        nextQuestionId: 'nymphTails',
      },
    ],
  },
  nymphTails: {
    text: 'What tails does it have?',
    hint: 'Wet tails cling together, so look at it under water.',
    answers: [
      {
        label: 'Three thin tails',
        detail: 'Like hairs or fine feathers.',
        specimen: { insectId: 'mayfly', stage: 'nymph' },
      },
      {
        label: 'Two tails',
        detail: 'Spread in a V.',
        specimen: { insectId: 'stonefly', stage: 'nymph' },
        nextQuestionId: 'gills',
      },
      {
        label: 'Three flat paddles',
        detail: 'Like little leaves.',
        specimen: { insectId: 'damselfly', stage: 'nymph' },
      },
      {
        label: 'No tails',
        detail: 'Or only short points or hooks.',
        specimen: { insectId: 'dragonfly', stage: 'nymph' },
        nextQuestionId: 'taillessBody',
      },
    ],
  },
  gills: {
    text: 'Are there gills along its sides?',
    hint: 'Look at the rear half, behind the last pair of legs.',
    answers: [
      {
        label: 'Yes, a row of gills',
        detail: 'Tiny plates or tufts that may flutter.',
        specimen: { insectId: 'mayfly', stage: 'nymph' },
      },
      {
        label: 'No, the sides are bare',
        detail: 'It has long antennae and two claws on each foot.',
        specimen: { insectId: 'stonefly', stage: 'nymph' },
      },
    ],
  },
  taillessBody: {
    text: 'What shape is its body?',
    hint: 'Pick the closest one.',
    answers: [
      {
        label: 'A soft grub',
        detail: 'Curved, with a dark head. Like this, but with no case.',
        specimen: { insectId: 'caddis', stage: 'larva' },
      },
      {
        label: 'Stout and wide',
        detail: 'Big eyes, and short points at the rear.',
        specimen: { insectId: 'dragonfly', stage: 'nymph' },
      },
      {
        label: 'A little boat',
        detail: 'It rows with two long legs.',
        specimen: { insectId: 'water_boatman', stage: 'any' },
      },
      {
        label: 'Pinched at the waist',
        detail: 'A round rear end and elbowed antennae.',
        specimen: { insectId: 'ant', stage: 'any' },
      },
      {
        label: 'A hard oval',
        detail: 'A shiny shell with a line down the middle.',
        specimen: { insectId: 'beetle', stage: 'any' },
      },
    ],
  },
} satisfies Record<string, KeyQuestion>;
