import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InsectPage } from '@/components/guide/insects/InsectPage';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import {
  getSpecimenKey,
  insectIdSchema,
  STAGES_BY_INSECT,
} from '@/lib/domain/specimen';

export default function InsectScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { data: insectId } = insectIdSchema.safeParse(params.id);

  if (!insectId) {
    return (
      <Screen title="Bug Guide">
        <StateView
          scene="empty-search"
          title="Insect not found"
          message="That one isn't in the guide, but a close relative may be."
          action={{
            label: 'See all insects',
            onPress: () => router.dismissTo('/insects'),
          }}
        />
      </Screen>
    );
  }

  const stages = STAGES_BY_INSECT[insectId];
  const stage = stages.find((value) => value === params.stage) ?? stages[0];
  const specimen = { insectId, stage };
  return (
    <InsectPage key={getSpecimenKey(specimen)} initialSpecimen={specimen} />
  );
}
