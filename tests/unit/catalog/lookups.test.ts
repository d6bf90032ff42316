import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { findKitFly, getKnotTutorialId } from '@/lib/domain/catalog/flyLookup';
import {
  formatHookSizeRange,
  listHookSizes,
} from '@/lib/domain/catalog/hookSize';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';

import { createCustomFly } from '../flyBox/inventoryFactories';

describe('formatSpecimen', () => {
  it.each([
    ['mayfly', 'dun', 'Mayfly dun'],
    ['scud', 'any', 'Scud'],
  ])('formats %s %s as "%s"', (insectId, stage, expectedLabel) => {
    expect(formatSpecimen(bundledCatalog, { insectId, stage })).toBe(
      expectedLabel
    );
  });
});

describe('findKitFly', () => {
  it('returns one color and size of a pattern', () => {
    expect(findKitFly(bundledCatalog, 'sparkle-dun-olive-18')).toMatchObject({
      name: 'Sparkle Dun',
      patternId: 'sparkle-dun',
      illustrationId: 'sparkle-dun-olive',
      color: 'olive',
      hookSize: 18,
      bodyLengthMm: 6,
    });
  });

  it('scales the length of an extended body', () => {
    expect(
      findKitFly(bundledCatalog, 'braided-butt-damsel-blue-12').bodyLengthMm
    ).toBe(30);
  });

  it('returns null for an unknown ID', () => {
    expect(findKitFly(bundledCatalog, 'absent')).toBeNull();
  });
});

describe('getKnotTutorialId', () => {
  it.each([
    ['woolly-bugger', 'non-slip-loop'],
    [null, 'improved-clinch'],
  ])('maps patternId %s to %s', (patternId, expectedId) => {
    expect(
      getKnotTutorialId(bundledCatalog, createCustomFly({ patternId }))
    ).toBe(expectedId);
  });
});

describe('a hook size range', () => {
  const range = { largest: 18, smallest: 22 };

  it('lists its even sizes, both ends included', () => {
    expect(listHookSizes(range)).toEqual([18, 20, 22]);
  });

  it('is formatted with the largest hook first', () => {
    expect(formatHookSizeRange(range)).toBe('#18–22');
  });
});
