import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { isWarmWater } from '@/lib/domain/catches/warmWater';
import type { FlowStation } from '@/lib/domain/feeds/flowStation';

interface StationSymbol {
  icon: IconName;
  tone: Tone;
  /** The solid fill of `tone`. */
  fillClass: string;
}

export function getStationSymbol({
  waterTempC,
  flowMissingReason,
}: FlowStation): StationSymbol {
  if (isWarmWater(waterTempC))
    return {
      icon: 'thermometer-alert',
      tone: 'warning',
      fillClass: 'bg-warning',
    };
  if (flowMissingReason === null)
    return { icon: 'waves', tone: 'primary', fillClass: 'bg-primary' };
  return {
    icon: flowMissingReason === 'ice' ? 'snowflake' : 'alert-outline',
    tone: 'muted-foreground',
    fillClass: 'bg-muted-foreground',
  };
}
