import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  icon?: IconName;
  tone?: 'danger' | 'primary';
  isLoading?: boolean;
}

/** A centered question with two buttons. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  icon = 'trash-can-outline',
  tone = 'danger',
  isLoading,
}: Props): ReactElement {
  return (
    <Overlay label={title} onClose={onCancel}>
      <View className="mx-6 my-auto max-h-[85%] rounded-3xl border border-border bg-surface">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <View className="items-center">
            <IconDisc icon={icon} tone={tone} />
          </View>
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text color="muted-foreground" className="text-center">
            {message}
          </Text>
        </ScrollView>
        <View className="gap-2 px-5 pb-3">
          <Button
            label={confirmLabel}
            variant={tone}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}
