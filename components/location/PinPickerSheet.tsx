import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PinMap } from '@/components/map/PinMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { WaterList } from '@/components/waters/WaterList';
import { useRecords } from '@/hooks/useRecords';
import {
  EXAMPLE_COORDINATES,
  formatCoordinates,
  parseCoordinates,
} from '@/lib/domain/journal/coordinates';
import type { Pin } from '@/lib/domain/journal/pin';
import { getPosition, type Position } from '@/lib/domain/position';
import type { WaterBody } from '@/lib/domain/records/waterBody';
import type { PinPrompt } from '@/lib/location/pinPrompt';

import { GpsOptions } from './GpsOptions';
import { WaterOption } from './WaterOption';

interface Props {
  /** The current pin. */
  position: Position | null;
  prompt?: PinPrompt;
  /** Reports a failed save, because the sheet would hide a toast. */
  errorMessage?: string;
  /** Receives null for "Set pin later". */
  onSelect: (pin: Pin | null) => void;
  onClose: () => void;
}

/** Sets a position from GPS, typed coordinates or a saved water, none of which needs a connection. */
export function PinPickerSheet({
  position,
  prompt,
  errorMessage,
  onSelect,
  onClose,
}: Props): ReactElement {
  const waters = useRecords('waterBodies').filter(getPosition);
  const initialText = position ? formatCoordinates(position) : '';
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const parsedCoordinates = parseCoordinates(text);
  const origin = position ?? prompt?.fix ?? null;

  function submitText(): void {
    setIsSubmitted(true);
    // Unchanged text keeps the stored precision and accuracy.
    if (position && text === initialText) onClose();
    else if (parsedCoordinates.position) onSelect(parsedCoordinates.position);
  }

  function selectWater(water: WaterBody): void {
    const waterPosition = getPosition(water);
    onSelect(waterPosition && { ...waterPosition, waterBodyId: water.id });
  }

  const options = (
    <>
      {/* On a small phone, these would push the field under the keyboard. */}
      <View className={isKeyboardVisible ? 'hidden' : 'gap-3'}>
        <GpsOptions initialPrompt={prompt} onSelect={onSelect} />
      </View>
      {!isKeyboardVisible && (
        <PinMap
          position={parsedCoordinates.position ?? origin}
          onChange={(pin) => setText(formatCoordinates(pin))}
        />
      )}
      <TextField
        label="Coordinates"
        icon="map-marker-outline"
        placeholder={`Like ${EXAMPLE_COORDINATES}`}
        hint={
          parsedCoordinates.position && text !== initialText
            ? `That's ${formatCoordinates(parsedCoordinates.position)}.`
            : 'Type them, or paste them from a map app or GPS unit.'
        }
        error={isSubmitted ? parsedCoordinates.error : undefined}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </>
  );

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" icon="alert-circle" title={errorMessage} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={position ? 'Remove pin' : 'Set pin later'}
          variant="secondary"
          className="grow"
          onPress={() => onSelect(null)}
        />
        <Button
          label="Use this pin"
          className="grow"
          isDisabled={text === ''}
          onPress={submitText}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title="Set the pin"
      isScrollable={waters.length === 0}
      footer={footer}
      onClose={onClose}
    >
      {waters.length === 0 ? (
        options
      ) : (
        <WaterList
          waters={waters}
          origin={origin}
          header={
            <>
              {options}
              <Text variant="label">Or use a saved water</Text>
            </>
          }
          renderWater={(water) => (
            <WaterOption
              water={water}
              origin={origin}
              onPress={() => selectWater(water)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
