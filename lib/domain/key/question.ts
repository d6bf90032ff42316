import { z } from 'zod';

import type { Specimen } from '../specimen';

export const questionIdSchema = z.enum([
  'wings',
  'wingPosture',
  'uprightWingTails',
  'wingClarity',
  'flatWingBody',
  'spreadWingBody',
  'emergerBody',
  'hindLegs',
  'legCount',
  'case',
  'nymphTails',
  'gills',
  'taillessBody',
  'crustaceanBody',
  'leglessBody',
]);
export type QuestionId = z.infer<typeof questionIdSchema>;

export interface KeyAnswer {
  label: string;
  detail: string;
  /** Illustrates the answer. Without `nextQuestionId`, it is also the result. */
  specimen: Specimen;
  nextQuestionId?: QuestionId;
}

export interface KeyQuestion {
  text: string;
  /** How to see the feature that `text` asks about. */
  hint: string;
  answers: KeyAnswer[];
}
