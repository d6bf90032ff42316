import { Pressable, View } from 'react-native';

import type { MapService } from '@/lib/services/map';

/** Draws no map. Each marker is a button, and `map-view` holds the view's props. */
export const fakeMap: MapService = {
  View: (props) => <View testID="map-view" {...props} />,
  Marker: ({ label, ...props }) => (
    <Pressable
      testID="map-marker"
      role="button"
      aria-label={label}
      {...props}
    />
  ),
};
