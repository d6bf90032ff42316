import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { catalogSchema } from '@/lib/domain/catalog/catalog';

function getErrorMessages(mutateCatalog) {
  const catalog = JSON.parse(JSON.stringify(bundledCatalog));
  mutateCatalog(catalog);
  const { error } = catalogSchema.safeParse(catalog);
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('catalogSchema', () => {
  it('accepts the bundled catalog after a JSON round trip', () => {
    const downloadedCatalog = JSON.parse(JSON.stringify(bundledCatalog));

    expect(catalogSchema.parse(downloadedCatalog)).toEqual(bundledCatalog);
  });

  it('rejects a fractional version', () => {
    expect(
      catalogSchema.safeParse({ ...bundledCatalog, version: 1.5 }).success
    ).toBe(false);
  });

  it.each(Object.keys(bundledCatalog).filter((key) => key !== 'version'))(
    'rejects an empty %s list',
    (key) => {
      expect(
        catalogSchema.safeParse({ ...bundledCatalog, [key]: [] }).success
      ).toBe(false);
    }
  );

  it.each([
    ['insect "mayfly" is missing', (catalog) => catalog.insects.shift()],
    ['group "mayfly" is unknown', (catalog) => catalog.insectGroups.shift()],
    [
      'mayfly stage guide "nymph" is missing',
      (catalog) => catalog.insects[0].stageGuides.shift(),
    ],
    [
      'presentation "dry" is missing',
      (catalog) => catalog.presentations.shift(),
    ],
    [
      'advice "mayfly-nymph-none" is missing',
      (catalog) => catalog.advice.shift(),
    ],
    [
      'advice "mayfly-nymph-none" matches no pattern',
      (catalog) => (catalog.advice[0].presentations = ['dry']),
    ],
    [
      'pattern "absent" is unknown',
      (catalog) => catalog.advice[0].preferredPatternIds.push('absent'),
    ],
    [
      'pattern "pheasant-tail" is duplicated',
      (catalog) => catalog.flyPatterns.push(catalog.flyPatterns[0]),
    ],
    [
      'tutorial "absent" is unknown',
      (catalog) => (catalog.flyPatterns[0].knotTutorialId = 'absent'),
    ],
    [
      'fly "absent" is unknown',
      (catalog) => (catalog.kitLayouts[0].slots[0].flyId = 'absent'),
    ],
    [
      'slot "1-A-2" is duplicated',
      (catalog) => (catalog.kitLayouts[0].slots[0].col = 2),
    ],
    [
      'slot "1-Z-1" is out of bounds',
      (catalog) => (catalog.kitLayouts[0].slots[0].row = 'Z'),
    ],
  ])('reports that %s', (expectedMessage, mutateCatalog) => {
    expect(getErrorMessages(mutateCatalog)).toContain(expectedMessage);
  });
});
