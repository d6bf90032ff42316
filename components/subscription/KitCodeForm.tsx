import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Illustration } from '@/components/ui/Illustration';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useRedeemKit } from '@/hooks/useKitCode';
import { useHasValidSession } from '@/hooks/useSession';
import { getErrorCode } from '@/lib/api/client';
import { kitCodeSchema } from '@/lib/domain/subscription/kitCode';

const formSchema = z.object({ code: kitCodeSchema });

function getRedemptionErrorMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'functions/not-found':
      return "We don't recognize that code. Check it against your card.";
    case 'functions/already-exists':
      return 'That code has already been used. Each code works once.';
    case 'functions/resource-exhausted':
      return 'Too many tries. Wait an hour, then try again.';
    default:
      return "We couldn't check your code. Check your signal and try again.";
  }
}

interface Props {
  onRedeemed: () => void;
}

export function KitCodeForm({ onRedeemed }: Props): ReactElement {
  const isOnline = useIsOnline();
  const isSignedIn = useHasValidSession();
  const redemption = useRedeemKit();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const { clearDraft } = useFormDraft('kitCode', form);

  async function redeemCode(code: string): Promise<void> {
    try {
      await redemption.mutateAsync(code);
      await clearDraft();
      onRedeemed();
    } catch (error) {
      form.setError('code', { message: getRedemptionErrorMessage(error) });
    }
  }

  function submitForm(): void {
    if (!isOnline || redemption.isPending) return;
    if (isSignedIn) void form.handleSubmit(({ code }) => redeemCode(code))();
    else router.push('/welcome');
  }

  return (
    <Screen
      title="Kit code"
      footer={
        <Button
          label={isSignedIn ? 'Link my kit' : 'Sign in to link your kit'}
          isDisabled={!isOnline}
          isLoading={redemption.isPending}
          onPress={submitForm}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          tone="warning"
          title="Linking a kit needs a connection"
          message="Type the code now and we'll keep it here."
        />
      )}
      <Illustration
        source={SCENE_ILLUSTRATIONS.kit}
        className="max-h-64 min-h-28 flex-1"
      />
      <View className="gap-1">
        <Text role="heading" variant="title">
          Link your fly kit
        </Text>
        <Text color="muted-foreground">
          The card in your kit puts every fly in your Fly Box and unlocks a year
          of Riseform.
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="code"
        label="Code on the card"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        hint="Capitals, spaces and dashes don't matter."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
