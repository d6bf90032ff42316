import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useLocateRegion, useRegion } from '@/hooks/useRegion';

import { LocateNotice } from './LocateNotice';
import { REGION_OPTIONS } from './regionOptions';

/** Sets the region of the likely and probable hatches. */
export function RegionSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { region, chooseRegion } = useRegion();
  const { data: outcome, isPending, mutate } = useLocateRegion();

  function handleLocate(): void {
    mutate(undefined, {
      // Not called after unmount, so a late fix cannot replace a region picked meanwhile.
      onSuccess(newOutcome) {
        if (newOutcome !== 'located') return;
        chooseRegion(null);
        onClose();
      },
    });
  }

  return (
    <OptionSheet
      title="Choose a region"
      header={
        <>
          <Button
            label="Use my location"
            icon="crosshairs-gps"
            isLoading={isPending}
            onPress={handleLocate}
          />
          {outcome && <LocateNotice outcome={outcome} />}
        </>
      }
      options={REGION_OPTIONS}
      value={region}
      onSelect={chooseRegion}
      onClose={onClose}
    />
  );
}
