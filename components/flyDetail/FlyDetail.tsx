import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LogCatchButton } from '@/components/catches/LogCatchButton';
import { DeleteButton } from '@/components/journal/DeleteButton';
import { RigCard } from '@/components/match/RigCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDeleteFly } from '@/hooks/useFlyForm';
import type { Fly } from '@/lib/domain/records/flyBox';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { FlyHero } from './FlyHero';
import { FlyNotes } from './FlyNotes';
import { FlySlots } from './FlySlots';
import { FlyVariants } from './FlyVariants';
import { ImitatedInsects } from './ImitatedInsects';

export function FlyDetail({ fly }: { fly: Fly }): ReactElement {
  const deleteFly = useDeleteFly();
  const [presentation] = fly.presentationTypes;

  async function handleDelete(): Promise<void> {
    navigateBack();
    await deleteFly(fly.id);
    showToast({ title: 'Fly deleted' });
  }

  return (
    <Screen
      title={fly.owner === 'user' ? 'My fly' : 'Fly pattern'}
      trailing={
        fly.owner === 'user' && (
          <IconButton
            label="Edit fly"
            icon="pencil-outline"
            onPress={() => router.push(`/flies/${fly.id}/edit`)}
          />
        )
      }
      footer={<LogCatchButton flyId={fly.id} presentation={presentation} />}
    >
      <FlyHero fly={fly} />
      <FlySlots fly={fly} />
      {fly.owner === 'kit' && <FlyVariants fly={fly} />}
      <FlyNotes fly={fly} />
      <Section title="How to rig it">
        <RigCard fly={fly} presentation={presentation} />
      </Section>
      <ImitatedInsects specimens={fly.matchesInsect} />
      {fly.owner === 'user' ? (
        <DeleteButton
          label="Delete fly"
          title={`Delete ${fly.name}?`}
          message="Its slots become empty. Your catches and matches keep its name."
          onDelete={handleDelete}
        />
      ) : (
        <Button
          label="Make my own version"
          icon="content-copy"
          variant="secondary"
          onPress={() => router.push(`/flies/new?kitFlyId=${fly.id}`)}
        />
      )}
    </Screen>
  );
}
