import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import sharp from 'sharp';

import { type Animation, FRAME_SIZE } from './animation';
import { embedSprites } from './scenes/sprites';

const FRAMES_PER_SECOND = 24;

async function* rasterizeFrames(
  animation: Animation,
  framesPerStep: number
): AsyncGenerator<Buffer> {
  let previousSvg = '';
  let pixels: Buffer = Buffer.alloc(0);
  for (let index = 0; index < animation.stepCount * framesPerStep; index++) {
    const svg = animation.drawFrame(
      Math.floor(index / framesPerStep),
      (index % framesPerStep) / framesPerStep
    );
    if (svg !== previousSvg) {
      pixels = await sharp(Buffer.from(await embedSprites(svg)))
        .raw()
        .toBuffer();
      previousSvg = svg;
    }
    yield pixels;
  }
}

/** Writes a silent H.264 video with a keyframe at the start of each step. */
export async function encodeVideo(
  animation: Animation,
  stepDurationSeconds: number,
  outputPath: string
): Promise<void> {
  const framesPerStep = stepDurationSeconds * FRAMES_PER_SECOND;
  const options = [
    '-y -loglevel error',
    `-f rawvideo -pix_fmt rgba -s ${FRAME_SIZE}x${FRAME_SIZE} -r ${FRAMES_PER_SECOND} -i -`,
    '-vf scale=out_color_matrix=bt709,format=yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    '-c:v libx264 -preset faster -tune animation -crf 26 -threads 1',
    `-g ${framesPerStep} -sc_threshold 0 -movflags +faststart`,
  ].flatMap((group) => group.split(' '));
  const ffmpeg = spawn('ffmpeg', [...options, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(rasterizeFrames(animation, framesPerStep), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}`);
  }
}
