import type { FlowStation } from '@/lib/domain/feeds/flowStation';
import { getCellId } from '@/lib/domain/feeds/gridCell';

export function createFlowStation(
  changes: Partial<FlowStation> = {}
): FlowStation {
  const station = {
    id: 'USGS-06040000',
    name: 'Madison River near Cameron, MT',
    lat: 45.2406,
    lon: -111.7503,
    flowCfs: 1240,
    flowMissingReason: null,
    waterTempC: 11.5,
    waterTempMissingReason: null,
    readAt: Date.parse('2026-06-20T18:00:00Z'),
    isProvisional: true,
    source: 'USGS',
    ...changes,
  };
  return { cellId: getCellId(station), ...station };
}
