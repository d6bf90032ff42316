import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { TextButton } from '@/components/ui/TextButton';
import { useClassification, useProposedCrop } from '@/hooks/useClassifier';
import { useIdentifyState } from '@/hooks/useIdentifyFlow';
import { getCenterSquare } from '@/lib/photos/cropAdjustments';
import type { ImageFile } from '@/lib/services/imageEditor';

import { CandidateChoice } from './CandidateChoice';
import { CandidatesHeader } from './CandidatesHeader';
import { StepLabel } from './StepLabel';

export function CandidatesStep({ image }: { image: ImageFile }): ReactElement {
  const proposal = useProposedCrop(image);
  const crop = useIdentifyState().crop ?? proposal.data;
  const classification = useClassification(image, crop);
  const currentQuery = crop ? classification : proposal;

  if (crop && classification.data) {
    return (
      <CandidateChoice
        image={image}
        crop={crop}
        deviceClassification={classification.data}
      />
    );
  }

  if (currentQuery.isError) {
    return (
      <Screen
        title="What is it?"
        footer={
          <Button
            label="Manual Selection"
            onPress={() => router.push('/identify/manual')}
          />
        }
      >
        <StateView
          scene="error"
          title="Photo ID isn't working"
          message="You can still pick the insect from the list and get your flies."
        >
          <TextButton label="Try again" onPress={currentQuery.refetch} />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen title="What is it?" trailing={<StepLabel step={1} />}>
      <CandidatesHeader
        image={image}
        crop={crop ?? getCenterSquare(image)}
        title="Taking a look…"
        message="This happens on your phone. No signal needed."
      />
      <Skeleton label="Identifying the insect" rowCount={3} />
    </Screen>
  );
}
