import { existsSync, readFileSync } from 'node:fs';

import tutorials from '@/catalog/tutorials.json';

function readVideo(id) {
  return readFileSync(`assets/videos/${id}.mp4`);
}

/** Reads the duration from the MP4 movie header box. */
function getDurationSeconds(video) {
  const offset = video.indexOf('mvhd');
  const timescale = video.readUInt32BE(offset + 16);
  return video.readUInt32BE(offset + 20) / timescale;
}

test.each(tutorials)(
  'the $id video lasts as long as its steps',
  ({ id, steps, stepDurationSeconds }) => {
    expect(getDurationSeconds(readVideo(id))).toBe(
      steps.length * stepDurationSeconds
    );
  }
);

test.each(tutorials)('$id has a poster', ({ id }) => {
  expect(existsSync(`assets/videos/posters/${id}.webp`)).toBe(true);
});

test('the videos total at most 10 MB', () => {
  const byteCount = tutorials.reduce(
    (sum, { id }) => sum + readVideo(id).length,
    0
  );

  expect(byteCount).toBeLessThanOrEqual(10_000_000);
});
