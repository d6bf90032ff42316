import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { createChartRows } from '@/lib/domain/hatches/hatchChart';
import { regionSchema } from '@/lib/domain/hatches/region';

function listRowNames(region, month = null) {
  return createChartRows(bundledCatalog, region, month).map((row) =>
    row.type === 'group' ? row.label : row.hatch.name
  );
}

describe('createChartRows', () => {
  it('omits a hatch of another region', () => {
    expect(listRowNames('rockies')).not.toContain('Hendrickson');
  });

  it('orders a group by the start of each season', () => {
    expect(listRowNames('rockies').slice(0, 4)).toEqual([
      'Mayflies',
      'Blue-winged Olive',
      'Western March Brown',
      'Callibaetis',
    ]);
  });

  it('keeps only the hatches and groups of the given month', () => {
    expect(listRowNames('rockies', 12)).toEqual([
      'Midges and mosquitoes',
      'Midge',
    ]);
  });

  it('shows every hatch in at least one region', () => {
    const rowNames = regionSchema.options.flatMap((region) =>
      listRowNames(region)
    );

    expect(rowNames).toEqual(
      expect.arrayContaining(bundledCatalog.hatches.map(({ name }) => name))
    );
  });
});
