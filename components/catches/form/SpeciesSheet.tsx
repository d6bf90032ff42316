import { useMemo, useState, type ReactElement } from 'react';

import { Illustration } from '@/components/ui/Illustration';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { TextField } from '@/components/ui/TextField';
import { useRecords } from '@/hooks/useRecords';
import {
  listSpeciesChoices,
  searchSpecies,
} from '@/lib/domain/catches/species';
import { nameSchema } from '@/lib/domain/records/fields';

import { getSpeciesPicture } from '../getSpeciesPicture';

interface Props {
  species: string;
  onSelect: (species: string) => void;
  onClose: () => void;
}

function createOption(name: string): Option<string> {
  return {
    value: name,
    label: name,
    picture: (
      <Illustration source={getSpeciesPicture(name)} className="h-16 w-32" />
    ),
  };
}

export function SpeciesSheet({
  species,
  onSelect,
  onClose,
}: Props): ReactElement {
  const catches = useRecords('catches');
  const names = useMemo(() => listSpeciesChoices(catches), [catches]);
  const [query, setQuery] = useState('');
  const { matches, newName } = searchSpecies(names, query);
  const error =
    newName === null
      ? undefined
      : nameSchema.safeParse(newName).error?.issues[0].message;

  const options = matches.map(createOption);
  if (newName !== null && error === undefined)
    options.push({ ...createOption(newName), detail: 'Use this name' });

  return (
    <OptionSheet
      title="What did you catch?"
      options={options}
      value={species}
      header={
        <TextField
          label="Search, or type any species"
          icon="magnify"
          placeholder="Such as tiger trout"
          autoCorrect={false}
          returnKeyType="done"
          value={query}
          error={error}
          onChangeText={setQuery}
        />
      }
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
