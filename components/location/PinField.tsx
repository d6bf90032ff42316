import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { SelectField } from '@/components/ui/SelectField';
import { formatCoordinates } from '@/lib/domain/journal/coordinates';
import type { Position } from '@/lib/domain/position';

import { LocatingIndicator } from './LocatingIndicator';

interface Props {
  position: Position | null;
  hint: string | undefined;
  error?: string;
  isLocating?: boolean;
  onPress: () => void;
}

export function PinField({
  position,
  hint,
  error,
  isLocating = false,
  onPress,
}: Props): ReactElement {
  const icon = position ? (
    <Icon name="map-marker" color="accent" />
  ) : (
    <Icon name="map-marker-plus-outline" color="muted-foreground" />
  );
  return (
    <SelectField
      label="Location"
      value={position && formatCoordinates(position)}
      placeholder={isLocating ? 'Finding you…' : 'Set a pin'}
      hint={hint}
      error={error}
      leading={isLocating ? <LocatingIndicator /> : icon}
      onPress={onPress}
    />
  );
}
