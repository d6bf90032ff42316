import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { rankLikelyHatches } from '@/lib/domain/hatches/likelyHatches';
import { regionSchema } from '@/lib/domain/hatches/region';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function rankHatches(overrides = {}) {
  return rankLikelyHatches(bundledCatalog, {
    region: 'rockies',
    month: 4,
    hour: 13,
    waterTempC: null,
    ...overrides,
  });
}

function findHatch(hatchId, conditions) {
  return rankHatches(conditions).find(({ hatch }) => hatch.id === hatchId);
}

describe('rankLikelyHatches', () => {
  it.each([
    [8, 'trico'],
    [15, 'grasshoppers'],
    [20, 'spotted-sedge'],
  ])('at hour %i in August ranks %s first', (hour, expectedId) => {
    expect(rankHatches({ month: 8, hour })[0].hatch.id).toBe(expectedId);
  });

  it.each([
    [6, 'blue-winged-olive'],
    [13, 'grannom'],
  ])('at %i °C in April ranks %s first', (waterTempC, expectedId) => {
    expect(rankHatches({ waterTempC })[0].hatch.id).toBe(expectedId);
  });

  it('omits a hatch that the region lacks', () => {
    expect(
      findHatch('salmonfly', { region: 'northeast', month: 6 })
    ).toBeUndefined();
  });

  it('keeps a hatch that is out of season', () => {
    expect(findHatch('salmonfly', { month: 1 }).isInSeason).toBe(false);
  });

  it('treats December and January as adjacent months', () => {
    const monthBeforeSeason = findHatch('little-black-stone', { month: 12 });
    const monthAfterSeason = findHatch('little-black-stone', { month: 5 });

    expect(monthBeforeSeason.score).toBe(monthAfterSeason.score);
  });

  it('treats hours 23 and 0 as adjacent', () => {
    const midnight = { region: 'midwest', month: 7, hour: 0 };

    expect(rankHatches(midnight)[0].hatch.id).toBe('hex');
  });

  it.each(regionSchema.options)(
    'has an in-season hatch in every month in %s',
    (region) => {
      expect(
        MONTHS.filter((month) =>
          rankHatches({ region, month }).some(({ isInSeason }) => isInSeason)
        )
      ).toEqual(MONTHS);
    }
  );
});
