import { findCrossings } from '@/tools/videos/knots/crossings';
import { KNOTS } from '@/tools/videos/knots/definitions';
import { getKnotFrame } from '@/tools/videos/knots/pose';

const LINE_RADIUS = 8;

/** Lists the crossings along one strand of the loose knot: O over, U under. */
function getCrossingSequence(knotId, strandIndex = 0) {
  const knot = KNOTS[knotId];
  const { strandFrames } = getKnotFrame(knot, knot.steps.length - 2, 1);
  return findCrossings(strandFrames)
    .flatMap(({ over, under }) => [
      { ...over, letter: 'O' },
      { ...under, letter: 'U' },
    ])
    .filter((edge) => edge.strandIndex === strandIndex)
    .sort((first, second) => first.sampleIndex - second.sampleIndex)
    .map(({ letter }) => letter)
    .join('');
}

test('the improved clinch wraps five times, then passes through both loops', () => {
  expect(getCrossingSequence('improved-clinch')).toBe('OU'.repeat(13));
});

test('the Davy knot weaves over, under, over, under, over', () => {
  expect(getCrossingSequence('davy')).toBe('UOUOU' + 'OUOUO');
});

test('the non-slip loop re-enters the overhand on the side that it left', () => {
  const [exit, firstPass, wraps, lastPass] = ['U', 'UO', 'UOUOUOUO', 'OU'];

  expect(getCrossingSequence('non-slip-loop').slice(-13)).toBe(
    exit + firstPass + wraps + lastPass
  );
});

test.each([0, 1])(
  'strand %i of the double surgeon’s is a double overhand',
  (strandIndex) => {
    expect(getCrossingSequence('double-surgeons', strandIndex)).toBe(
      'UUOO'.repeat(5)
    );
  }
);

test('the tags of the blood knot pass through the gap in opposite directions', () => {
  expect(getCrossingSequence('blood', 0).slice(-2)).toBe('OU');
  expect(getCrossingSequence('blood', 1).slice(-2)).toBe('UO');
});

test('the tag of the perfection loop lies over the first loop and under the second', () => {
  expect(getCrossingSequence('perfection-loop').slice(-4)).toBe('OUUO');
});

test('the nail knot wraps over the fly line six times', () => {
  expect(getCrossingSequence('nail').match(/U/g)).toHaveLength(6);
});

test('the joined loops cross as a square knot', () => {
  const { strandFrames } = getKnotFrame(KNOTS['loop-to-loop'], 3, 1);

  const isFlyLineOver = findCrossings(strandFrames).map(
    ({ over }) => over.strandIndex === 0
  );

  expect(isFlyLineOver).toEqual([true, false, true, true, false, true]);
});

test.each(Object.keys(KNOTS))('no line passes through another in %s', (id) => {
  const knot = KNOTS[id];
  const frames = knot.steps.flatMap((_, stepIndex) =>
    [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 1].map((progress) =>
      getKnotFrame(knot, stepIndex, progress)
    )
  );

  const depthGaps = frames
    .flatMap(({ strandFrames }) => findCrossings(strandFrames))
    .map(({ over, under }) => over.from[2] - under.from[2]);

  expect(Math.min(...depthGaps)).toBeGreaterThan(LINE_RADIUS);
});
