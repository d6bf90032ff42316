import { createEllipse, createRange, parseTuples } from './outline';
import { drawLine, fillShape } from './paint';

/** Draws the surface film from the side, with water fading out below it. */
export function drawSurfaceFilm(
  y: number,
  frameWidth: number,
  frameHeight: number
): string {
  const getRipple = (offsetY: number): string =>
    createRange(13, 0, frameWidth)
      .map((x, index) => `${x},${y + offsetY + (index % 2) * 7}`)
      .join(' ');
  return [
    `<polygon points="${getRipple(0)} ${frameWidth},${frameHeight} 0,${frameHeight}" fill="url(#water)"/>`,
    drawLine(getRipple(0), 'url(#film)', 5, 1),
    drawLine(getRipple(13), 'url(#film)', 2, 0.3),
  ].join('');
}

/** `bubbles` is `"x,y,radius x,y,radius"`. */
export function drawBubbles(bubbles: string): string {
  return parseTuples(bubbles)
    .map(
      ([x, y, radius]) =>
        `<circle cx="${x}" cy="${y}" r="${radius}" fill="#F2FAFD" fill-opacity="0.55" stroke="#5C93B0" stroke-width="1.2"/>` +
        fillShape(
          createEllipse([x - radius * 0.3, y - radius * 0.35], radius * 0.3),
          '#FFFFFF'
        )
    )
    .join('');
}
