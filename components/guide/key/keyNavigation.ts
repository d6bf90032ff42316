import { router } from 'expo-router';

import type { KeyAnswer } from '@/lib/domain/key/question';
import type { Specimen } from '@/lib/domain/specimen';

export function openKeyResult(specimen: Specimen): void {
  router.push({ pathname: '/identify/key', params: specimen });
}

/** Pushes a screen for each step, so that the system's back button and gesture return to the previous question. */
export function followAnswer({ specimen, nextQuestionId }: KeyAnswer): void {
  if (nextQuestionId) router.push(`/identify/key?questionId=${nextQuestionId}`);
  else openKeyResult(specimen);
}
