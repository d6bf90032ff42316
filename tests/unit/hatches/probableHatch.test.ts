import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { findProbableHatch } from '@/lib/domain/hatches/probableHatch';

function findHatch(month, observationOverrides = {}) {
  const observation = {
    specimen: { insectId: 'mayfly', stage: 'dun' },
    hookSize: null,
    color: null,
    ...observationOverrides,
  };
  return findProbableHatch(bundledCatalog, observation, {
    region: 'rockies',
    month,
    hour: 13,
    waterTempC: null,
  });
}

describe('findProbableHatch', () => {
  it('returns the most likely hatch with its default size and color', () => {
    expect(findHatch(4)).toMatchObject({
      hatch: { id: 'blue-winged-olive' },
      hookSize: 18,
      color: 'olive',
    });
  });

  it('uses the color of the observed stage', () => {
    const specimen = { insectId: 'mayfly', stage: 'spinner' };

    expect(findHatch(4, { specimen }).color).toBe('rust');
  });

  it('keeps the observed size and color', () => {
    const observation = { hookSize: 22, color: 'gray' };

    expect(findHatch(4, observation)).toMatchObject(observation);
  });

  it('selects the hatch by observed size', () => {
    expect(findHatch(6, { hookSize: 10 }).hatch.id).toBe('western-green-drake');
  });

  it('selects the hatch by observed color', () => {
    expect(findHatch(4, { color: 'brown' }).hatch.id).toBe(
      'western-march-brown'
    );
  });

  it('returns null when no hatch of the insect is in season', () => {
    expect(findHatch(1)).toBeNull();
  });

  it('returns null when no in-season hatch is near the observed size', () => {
    expect(findHatch(4, { hookSize: 6 })).toBeNull();
  });
});

describe('findProbableHatch with chosenHatchId', () => {
  const observation = {
    specimen: { insectId: 'mayfly', stage: 'dun' },
    hookSize: 10,
    color: 'tan',
  };
  const conditions = {
    region: 'northeast',
    month: 5,
    hour: 13,
    waterTempC: null,
  };

  it('prefers the chosen hatch to a likelier one that also fits', () => {
    const { hatch } = findProbableHatch(
      bundledCatalog,
      observation,
      conditions,
      'brown-drake'
    );

    expect(hatch.id).toBe('brown-drake');
  });

  it('returns the chosen hatch when conditions are unknown', () => {
    const { hatch } = findProbableHatch(
      bundledCatalog,
      observation,
      null,
      'brown-drake'
    );

    expect(hatch.id).toBe('brown-drake');
  });

  it('skips a chosen hatch that does not fit the observation', () => {
    const { hatch } = findProbableHatch(
      bundledCatalog,
      observation,
      conditions,
      'trico'
    );

    expect(hatch.id).toBe('march-brown');
  });
});
