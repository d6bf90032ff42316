import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useCatalog } from '@/hooks/useCatalog';
import { useSecondOpinion } from '@/hooks/useClassifier';
import { useIsOnline } from '@/hooks/useConnection';
import { useIdentifyState, useIdentifyStore } from '@/hooks/useIdentifyFlow';
import type { Classification } from '@/lib/classifier/candidates';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import type { Candidate, Stage } from '@/lib/domain/specimen';
import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

import { CandidateCard } from './CandidateCard';
import { CandidatesHeader } from './CandidatesHeader';
import { InsectKeyCard } from './InsectKeyCard';
import { openRiseReading } from './openRiseReading';
import { SecondOpinionCard } from './SecondOpinionCard';
import { StepLabel } from './StepLabel';

interface Selection {
  candidate: Candidate;
  stage: Stage;
}

/** Returns the angler's choice if it is among `candidates`, or else a confident first candidate. */
function getSelection(
  { candidates, isConfident }: Classification,
  choice: Selection | null
): Selection | null {
  if (choice && candidates.includes(choice.candidate)) return choice;
  return isConfident
    ? { candidate: candidates[0], stage: candidates[0].stage }
    : null;
}

interface Props {
  image: ImageFile;
  crop: CropRect;
  deviceClassification: Classification;
}

export function CandidateChoice({
  image,
  crop,
  deviceClassification,
}: Props): ReactElement {
  const catalog = useCatalog();
  const isOnline = useIsOnline();
  const store = useIdentifyStore();
  const secondOpinion = useSecondOpinion(image, useIdentifyState().crop);
  const [choice, setChoice] = useState<Selection | null>(null);

  const classification = secondOpinion.data ?? deviceClassification;
  const { candidates, isConfident } = classification;
  const selection = getSelection(classification, choice);
  const openManualSelection = (): void => router.push('/identify/manual');

  useEffect(() => store.setState({ classification }), [classification, store]);

  const footer = selection ? (
    <Button
      label="Read the rise"
      onPress={() =>
        openRiseReading({
          insectId: selection.candidate.insectId,
          stage: selection.stage,
        })
      }
    />
  ) : (
    <Button label="Manual Selection" onPress={openManualSelection} />
  );

  return (
    <Screen
      title="What is it?"
      trailing={<StepLabel step={1} />}
      footer={footer}
    >
      <CandidatesHeader
        image={image}
        crop={crop}
        title={
          isConfident ? formatSpecimen(catalog, candidates[0]) : 'Not sure'
        }
        message={
          isConfident
            ? 'Our best match. Check it against the features below.'
            : 'These are only guesses. A sharp, close photo on a plain background works best.'
        }
      />
      {secondOpinion.isSuccess && (
        <Banner
          icon="cloud-check-outline"
          title={
            isConfident
              ? 'This is the second opinion.'
              : "The second opinion isn't sure either."
          }
        />
      )}
      <View role="radiogroup" aria-label="Candidates" className="gap-2.5">
        {candidates.map((candidate, index) => (
          <CandidateCard
            key={index}
            candidate={candidate}
            selectedStage={
              selection?.candidate === candidate ? selection.stage : null
            }
            onSelect={(stage) => setChoice({ candidate, stage })}
          />
        ))}
      </View>
      {!isConfident && isOnline && !secondOpinion.isSuccess && (
        <SecondOpinionCard
          isPending={secondOpinion.isPending}
          error={secondOpinion.error}
          onRequest={secondOpinion.mutate}
        />
      )}
      {!isConfident && <InsectKeyCard />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Retake"
          icon="camera-outline"
          variant="secondary"
          className="grow"
          onPress={() => router.dismissTo('/identify')}
        />
        {selection && (
          <Button
            label="Manual Selection"
            variant="secondary"
            className="grow"
            onPress={openManualSelection}
          />
        )}
      </View>
    </Screen>
  );
}
