import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { v4 as createUuid } from 'uuid';

import type { Observation } from '@/lib/domain/matching/observation';
import { NO_PHOTO } from '@/lib/domain/records/fields';
import { getDeviceUtcOffsetMinutes } from '@/lib/domain/time';
import type { RecordFields } from '@/lib/storage/recordChanges';
import { getIdentificationKey } from '@/lib/store/identifyStore';
import { showSaveError } from '@/lib/toast';

import { useServices } from './useAppContext';
import { useCountIdentification } from './useEntitlement';
import { useIdentifyState, useIdentifyStore } from './useIdentifyFlow';
import { useRecordActions } from './useRecords';

/**
 * Counts and saves the identification once, and returns its current fields.
 * The photo is stored only with a Hatch Log entry.
 */
export function useIdentification({
  specimen,
  hookSize,
  color,
}: Observation): RecordFields<'identifications'> {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();
  const countIdentification = useCountIdentification();
  const store = useIdentifyStore();
  const { photo, classification, identificationIds } = useIdentifyState();
  const key = getIdentificationKey(photo, specimen);
  const [id] = useState(() => identificationIds[key] ?? createUuid());
  const [createdAt] = useState(() => clock.getNow());

  const identification: RecordFields<'identifications'> = {
    ...NO_PHOTO,
    id,
    method: photo ? 'photo' : 'manual',
    candidates: classification?.candidates ?? [],
    chosenInsectId: specimen.insectId,
    chosenStage: specimen.stage,
    hookSize,
    color,
    createdAt,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(createdAt),
  };

  const recordIdentification = useLatestCallback(async (): Promise<void> => {
    if (identificationIds[key] === id) return;
    store.setState({
      identificationIds: { ...identificationIds, [key]: id },
    });
    await Promise.all([
      countIdentification(id),
      saveRecord('identifications', identification),
    ]);
  });

  useEffect(() => {
    recordIdentification().catch(showSaveError);
  }, [recordIdentification]);

  return identification;
}
