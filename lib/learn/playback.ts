import type { Tutorial } from '@/lib/domain/catalog/tutorial';

const PREVIEW_STEP_COUNT = 2;
/** A player can report a time just short of the one that it was asked to seek to. */
const SEEK_TOLERANCE_SECONDS = 0.01;
/** Each animation has finished its action by this progress through a step. */
const STEP_COMPLETE_PROGRESS = 0.86;

export interface PlaybackPosition {
  stepIndex: number;
  /** From 0 to 1 within the step. */
  progress: number;
}

/** A locked tutorial always withholds at least its last step. */
export function getPlayableStepCount(
  { steps }: Tutorial,
  isLocked: boolean
): number {
  return isLocked
    ? Math.min(PREVIEW_STEP_COUNT, steps.length - 1)
    : steps.length;
}

export function getPlaybackPosition(
  { steps, stepDurationSeconds }: Tutorial,
  timeSeconds: number
): PlaybackPosition {
  const elapsedSteps =
    Math.max(0, timeSeconds + SEEK_TOLERANCE_SECONDS) / stepDurationSeconds;
  const stepIndex = Math.min(Math.floor(elapsedSteps), steps.length - 1);
  return { stepIndex, progress: Math.min(1, elapsedSteps - stepIndex) };
}

export function hasCompletedStep(
  position: PlaybackPosition,
  stepIndex: number
): boolean {
  return (
    position.stepIndex + position.progress >= stepIndex + STEP_COMPLETE_PROGRESS
  );
}
