import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { findPattern, getKitFlies } from '@/lib/domain/catalog/flyLookup';
import { isHookSizeInRange } from '@/lib/domain/catalog/hookSize';
import { getInsect } from '@/lib/domain/catalog/insectLookup';
import {
  imitatesSpecimen,
  isEligibleFly,
} from '@/lib/domain/matching/eligibility';
import { ALL_SPECIMENS } from '@/lib/domain/specimen';

const { advice, flyPatterns, hatches, kitLayouts } = bundledCatalog;
const kitFlies = getKitFlies(bundledCatalog);

describe('the kit', () => {
  const [{ slots }] = kitLayouts;

  it('has 200 flies', () => {
    expect(kitFlies).toHaveLength(200);
  });

  it('has at least 60 patterns', () => {
    expect(flyPatterns.length).toBeGreaterThanOrEqual(60);
  });

  it('stores each fly in exactly one slot', () => {
    expect(slots.map(({ flyId }) => flyId).sort()).toEqual(
      kitFlies.map(({ id }) => id).sort()
    );
  });

  it('stores the dry flies, and no others, in box 2', () => {
    const storedIds = slots
      .filter(({ box }) => box === 2)
      .map(({ flyId }) => flyId);
    const dryFlyIds = kitFlies
      .filter(({ type }) => type === 'dry')
      .map(({ id }) => id);

    expect(storedIds.sort()).toEqual(dryFlyIds.sort());
  });

  it.each([
    'name',
    'summary',
    'patternDescription',
    'presentation',
    'conditions',
    'rigging',
  ])('has a distinct %s for each pattern', (field) => {
    const values = flyPatterns.map((pattern) => pattern[field]).filter(Boolean);

    expect(new Set(values).size).toBe(flyPatterns.length);
  });

  it.each(ALL_SPECIMENS)(
    'imitates $insectId $stage in a usual size',
    (specimen) => {
      const { hookSizeRange } = getInsect(bundledCatalog, specimen.insectId);

      expect(
        kitFlies.filter(
          (fly) =>
            imitatesSpecimen(fly, specimen) &&
            isHookSizeInRange(fly.hookSize, hookSizeRange)
        )
      ).not.toEqual([]);
    }
  );

  it.each(hatches)(
    'imitates $id in its default size',
    ({ specimen, hookSize }) => {
      const imitations = kitFlies.filter((fly) =>
        imitatesSpecimen(fly, specimen)
      );

      expect(imitations.map((fly) => fly.hookSize)).toContain(hookSize);
    }
  );
});

describe('the advice table', () => {
  function getExpectedPresentations({ specimen, riseType }) {
    const emergerPresentations = ['emerger_in_film', 'swung_soft_hackle'];
    const surfacePresentations =
      specimen.stage === 'emerger' ? emergerPresentations : ['dry'];
    return {
      none: ['nymph_under_indicator', 'streamer'],
      subsurface: [
        ...emergerPresentations,
        'nymph_under_indicator',
        'streamer',
      ],
      sipping: surfacePresentations,
      splashy: ['swung_soft_hackle', 'dry', 'streamer'],
      leaping: surfacePresentations,
    }[riseType];
  }

  it('recommends a presentation that suits each rise', () => {
    expect(
      advice.filter(
        (entry) =>
          !getExpectedPresentations(entry).includes(entry.presentations[0])
      )
    ).toEqual([]);
  });

  it('has a pattern for each recommended presentation', () => {
    const recommendations = advice.map((entry) => ({
      ...entry,
      presentations: entry.presentations.slice(0, 1),
    }));

    expect(
      recommendations.filter(
        (entry) => !flyPatterns.some((pattern) => isEligibleFly(pattern, entry))
      )
    ).toEqual([]);
  });

  it('prefers only eligible patterns', () => {
    const ineligibleIds = advice.flatMap((entry) =>
      entry.preferredPatternIds.filter(
        (id) => !isEligibleFly(findPattern(bundledCatalog, id), entry)
      )
    );

    expect(ineligibleIds).toEqual([]);
  });

  it('has a distinct reason for each entry', () => {
    expect(new Set(advice.map(({ reason }) => reason)).size).toBe(
      advice.length
    );
  });
});
