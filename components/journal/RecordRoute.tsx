import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useRecord } from '@/hooks/useRecords';
import type { CollectionName } from '@/lib/domain/records/collections';
import { idSchema } from '@/lib/domain/records/fields';
import { navigateBack } from '@/lib/navigation';
import type { StoredRecord } from '@/lib/storage/storedValues';

interface Props<Name extends CollectionName> {
  collection: Name;
  /** The capitalized name of one record, such as "Hatch". */
  noun: string;
  children: (record: StoredRecord<Name>) => ReactElement;
}

/** Renders `children` with the record that the route's `id` names, or a loading, error or missing screen. */
export function RecordRoute<Name extends CollectionName>({
  collection,
  noun,
  children,
}: Props<Name>): ReactElement {
  const { data: id } = idSchema.safeParse(useLocalSearchParams().id);
  const record = useRecord(collection, id);
  if (record) return children(record);

  return (
    <Screen title={noun}>
      <RecordsGate subject={`this ${noun.toLowerCase()}`}>
        <StateView
          scene="empty-search"
          title={`${noun} not found`}
          message="It may have been deleted, or it hasn't reached this phone yet."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </RecordsGate>
    </Screen>
  );
}
