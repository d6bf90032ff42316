import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '@/lib/theme/mapColors';

const HIDDEN = [{ visibility: 'off' }];

function createColorRule(
  featureType: string,
  elementType: string,
  color: string
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** A later rule overrides an earlier one. */
export function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    createColorRule('administrative', 'geometry.stroke', colors.boundary),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('road', 'geometry.fill', colors.road),
    createColorRule('water', 'geometry', colors.water),
    createColorRule('water', 'labels.text.fill', colors.waterLabel),
    { featureType: 'all', elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
  ];
}
