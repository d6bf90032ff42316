import type { KeyQuestion } from './question';

/** The leg count of a wingless specimen, and the questions for any count but six. */
export const WINGLESS_QUESTIONS = {
  legCount: {
    text: 'How many legs does it have?',
    hint: 'Count only jointed legs, not gills or tails.',
    answers: [
      {
        label: 'Six',
        detail: 'Three pairs, close to the head.',
        specimen: { insectId: 'stonefly', stage: 'nymph' },
        nextQuestionId: 'case',
      },
      {
        label: 'More than six',
        detail: 'Legs all along the body.',
        specimen: { insectId: 'sowbug', stage: 'any' },
        nextQuestionId: 'crustaceanBody',
      },
      {
        label: 'None',
        detail: 'Or only tiny stubs.',
        specimen: { insectId: 'midge', stage: 'larva' },
        nextQuestionId: 'leglessBody',
      },
    ],
  },
  crustaceanBody: {
    text: 'Which way is it flattened?',
    hint: 'Put it in a little water and watch it move.',
    answers: [
      {
        label: 'Side to side',
        detail: 'Curled like a shrimp. Swims on its side.',
        specimen: { insectId: 'scud', stage: 'any' },
      },
      {
        label: 'Top to bottom',
        detail: 'Wide and plated. It only crawls.',
        specimen: { insectId: 'sowbug', stage: 'any' },
      },
    ],
  },
  leglessBody: {
    text: 'What shape is it?',
    hint: 'Look closely at both ends for a head.',
    answers: [
      {
        label: 'A short thread',
        detail: 'A tiny, hard head. It thrashes about.',
        specimen: { insectId: 'midge', stage: 'larva' },
      },
      {
        label: 'Long and stretchy',
        detail: 'Soft and ringed, with no clear head.',
        specimen: { insectId: 'annelid', stage: 'any' },
      },
      {
        label: 'A small ball',
        detail: 'See-through orange, peach or yellow.',
        specimen: { insectId: 'egg', stage: 'any' },
      },
      {
        label: 'A tube of sand or sticks',
        detail: 'Something is hiding inside.',
        specimen: { insectId: 'caddis', stage: 'larva' },
      },
    ],
  },
} satisfies Record<string, KeyQuestion>;
