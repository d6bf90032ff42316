import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Tutorial } from '@/lib/domain/catalog/tutorial';
import {
  getPlayableStepCount,
  getPlaybackPosition,
  hasCompletedStep,
  type PlaybackPosition,
} from '@/lib/learn/playback';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

export interface TutorialPlayback extends PlaybackPosition {
  player: VideoPlayer;
  isPlaying: boolean;
  isHalfSpeed: boolean;
  hasFailed: boolean;
  /** Plays one step, and pauses at its end. */
  playStep(stepIndex: number): void;
  togglePlayback(): void;
  toggleHalfSpeed(): void;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

export function useTutorialPlayer(
  tutorial: Tutorial,
  source: VideoSource,
  isLocked: boolean
): TutorialPlayback {
  const player = useVideoPlayer(source, configurePlayer);
  const { isPlaying } = useEvent(player, 'playingChange', {
    isPlaying: player.playing,
  });
  const { status } = useEvent(player, 'statusChange', {
    status: player.status,
  });
  const [timeSeconds, setTimeSeconds] = useState(0);
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const pauseStepIndex = useRef<number | null>(null);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const lastStepIndex = getPlayableStepCount(tutorial, isLocked) - 1;

  useEffect(() => {
    if (isFocused && !isMotionReduced) player.play();
    else player.pause();
  }, [player, isFocused, isMotionReduced]);

  function seekTo(time: number): void {
    player.currentTime = time;
    setTimeSeconds(time);
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    const position = getPlaybackPosition(tutorial, currentTime);
    if (position.stepIndex === pauseStepIndex.current) {
      if (hasCompletedStep(position, position.stepIndex)) player.pause();
      setTimeSeconds(currentTime);
    } else if (isLocked && hasCompletedStep(position, lastStepIndex)) {
      seekTo(0);
    } else {
      setTimeSeconds(currentTime);
    }
  });

  return {
    ...getPlaybackPosition(tutorial, timeSeconds),
    player,
    isPlaying,
    isHalfSpeed,
    hasFailed: status === 'error',
    playStep(stepIndex) {
      pauseStepIndex.current = stepIndex;
      seekTo(stepIndex * tutorial.stepDurationSeconds);
      player.play();
    },
    togglePlayback() {
      pauseStepIndex.current = null;
      if (isPlaying) player.pause();
      else player.play();
    },
    toggleHalfSpeed() {
      player.playbackRate = isHalfSpeed ? 1 : 0.5;
      // On iOS, setting the rate also starts playback.
      if (!isPlaying) player.pause();
      setIsHalfSpeed(!isHalfSpeed);
    },
  };
}
