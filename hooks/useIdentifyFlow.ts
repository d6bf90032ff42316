import { useLocalSearchParams } from 'expo-router';
import { createContext, useContext } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import {
  bodyColorSchema,
  hookSizeSchema,
  riseTypeSchema,
  type RiseType,
} from '@/lib/domain/angling';
import type { Observation } from '@/lib/domain/matching/observation';
import { specimenSchema } from '@/lib/domain/specimen';
import type { IdentifyState, IdentifyStore } from '@/lib/store/identifyStore';

export const IdentifyContext = createContext<IdentifyStore | null>(null);

export function useIdentifyStore(): IdentifyStore {
  const store = useContext(IdentifyContext);
  if (!store) throw new Error('IdentifyContext has no provider');
  return store;
}

export function useIdentifyState(): IdentifyState {
  return useStore(useIdentifyStore());
}

const optionalParamsSchema = z.object({
  hookSize: z.coerce.number().pipe(hookSizeSchema).nullable().catch(null),
  color: bodyColorSchema.nullable().catch(null),
  riseType: riseTypeSchema.nullable().catch(null),
});

interface IdentifyParams {
  /** Null when the route does not name a valid insect and stage. */
  observation: Observation | null;
  riseType: RiseType | null;
}

export function useIdentifyParams(): IdentifyParams {
  const params = useLocalSearchParams();
  const { data: specimen } = specimenSchema.safeParse(params);
  const { hookSize, color, riseType } = optionalParamsSchema.parse(params);
  return {
    observation: specimen ? { specimen, hookSize, color } : null,
    riseType,
  };
}
