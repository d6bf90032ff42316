import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ColorSwatch } from '@/components/flies/ColorSwatch';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCatalog } from '@/hooks/useCatalog';
import {
  BODY_COLOR_LABELS,
  RISE_LABELS,
  riseTypeSchema,
} from '@/lib/domain/angling';
import { listHookSizes } from '@/lib/domain/catalog/hookSize';
import { getInsect } from '@/lib/domain/catalog/insectLookup';
import type { MatchQuery } from '@/lib/domain/matching/matchFlies';

const FIELDS = ['riseType', 'hookSize', 'color'] as const;
type Field = (typeof FIELDS)[number];

interface Option {
  label: string;
  changes: Partial<MatchQuery>;
}

interface Props {
  query: MatchQuery;
  onChange: (changes: Partial<MatchQuery>) => void;
}

/** One chip each for rise, size and color. Each expands its options below the row. */
export function MatchChips({ query, onChange }: Props): ReactElement {
  const insect = getInsect(useCatalog(), query.specimen.insectId);
  const [openField, setOpenField] = useState<Field | null>(null);

  const labels: Record<Field, string> = {
    riseType: RISE_LABELS[query.riseType],
    hookSize: query.hookSize === null ? 'Any size' : `Size ${query.hookSize}`,
    color: query.color === null ? 'Any color' : BODY_COLOR_LABELS[query.color],
  };
  const options: Record<Field, Option[]> = {
    riseType: riseTypeSchema.options.map((riseType) => ({
      label: RISE_LABELS[riseType],
      changes: { riseType },
    })),
    hookSize: [
      ...listHookSizes(insect.hookSizeRange).map((hookSize) => ({
        label: `#${hookSize}`,
        changes: { hookSize },
      })),
      { label: "Can't tell", changes: { hookSize: null } },
    ],
    color: [
      ...insect.colors.map((color) => ({
        label: BODY_COLOR_LABELS[color],
        changes: { color },
      })),
      { label: "Can't tell", changes: { color: null } },
    ],
  };

  function selectOption({ changes }: Option): void {
    onChange(changes);
    setOpenField(null);
  }

  return (
    <View className="-my-1 gap-1">
      <ChipRow>
        {FIELDS.map((field) => (
          <Chip
            key={field}
            role="button"
            isCompact
            label={labels[field]}
            trailingIcon={field === openField ? 'chevron-up' : 'chevron-down'}
            isSelected={field === openField}
            onPress={() => setOpenField(field === openField ? null : field)}
          />
        ))}
      </ChipRow>
      {openField && (
        <View
          role="radiogroup"
          className="flex-row flex-wrap gap-x-2 rounded-card bg-surface-muted px-3 py-2"
        >
          {options[openField].map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              leading={
                option.changes.color && (
                  <ColorSwatch color={option.changes.color} />
                )
              }
              isSelected={option.changes[openField] === query[openField]}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
