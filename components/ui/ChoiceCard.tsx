import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  label: string;
  picture: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
  /** Further controls at the bottom of the card. */
  footer?: ReactNode;
}

/** One illustrated option of a single choice. */
export function ChoiceCard({
  label,
  picture,
  isSelected,
  onSelect,
  footer,
  children,
}: Props): ReactElement {
  return (
    <Card
      className={clsx(
        'border-2',
        isSelected ? 'border-primary' : 'border-transparent'
      )}
    >
      <Touchable
        role="radio"
        label={label}
        aria-checked={isSelected}
        onPress={onSelect}
        className="flex-row items-center gap-3 p-1.5"
      >
        {picture}
        <View className="flex-1 gap-0.5 py-1">{children}</View>
        <View className="w-7">
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isSelected ? 'primary' : 'border'}
          />
        </View>
      </Touchable>
      {footer}
    </Card>
  );
}
