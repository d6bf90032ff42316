import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CatchFormValues } from '@/lib/domain/catches/catchForm';
import { formatCatchTime } from '@/lib/domain/catches/formatCatch';

import { getSpeciesPicture } from '../getSpeciesPicture';

/** Asks about a restored draft, whose time and position may be those of an earlier fish. */
export function UnfinishedCatchSheet({
  onDiscard,
}: {
  onDiscard: () => void;
}): ReactElement | null {
  const { species, time, photo } =
    useFormContext<CatchFormValues>().getValues();
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;

  return (
    <Sheet
      title="Finish this catch?"
      onClose={() => setIsOpen(false)}
      footer={
        <>
          <Button label="Finish this catch" onPress={() => setIsOpen(false)} />
          <Button
            label="Discard it and log a new one"
            variant="secondary"
            onPress={onDiscard}
          />
        </>
      }
    >
      <Text color="muted-foreground">
        You started it earlier and didn't save. It keeps its own time and pin.
      </Text>
      <Card className="px-2">
        <ListRow
          title={species}
          subtitle={formatCatchTime(time, 'EEE, MMM d · h:mm a')}
          leading={
            <RecordPhoto
              photoRemoteKey={photo.photoRemoteKey}
              placeholder={getSpeciesPicture(species)}
              className="h-16 w-28"
            />
          }
        />
      </Card>
    </Sheet>
  );
}
