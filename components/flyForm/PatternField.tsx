import { useState, type ReactElement } from 'react';

import { FlyPicture } from '@/components/flies/FlyPicture';
import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import type { KitFly } from '@/lib/domain/catalog/fly';

import { PatternPickerSheet } from './PatternPickerSheet';

interface Props extends FieldProps {
  value: KitFly | undefined;
  /** Also the title of the picker. */
  placeholder: string;
  onChange: (fly: KitFly) => void;
}

/** Chooses a catalog pattern in one of its colors. */
export function PatternField({
  value,
  placeholder,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectFly(fly: KitFly): void {
    setIsPickerOpen(false);
    onChange(fly);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={value?.name ?? null}
        placeholder={placeholder}
        leading={value && <FlyPicture fly={value} className="h-12 w-16" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PatternPickerSheet
          title={placeholder}
          onSelect={selectFly}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
