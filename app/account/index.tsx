import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountNotice } from '@/components/account/AccountNotice';
import { JournalCard } from '@/components/account/JournalCard';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutButton } from '@/components/account/SignOutButton';
import { SyncCard } from '@/components/account/SyncCard';
import { UnitsPicker } from '@/components/account/UnitsPicker';
import { SubscriptionCard } from '@/components/subscription/SubscriptionCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/useSession';

export default function AccountScreen(): ReactElement {
  const account = useAccount();

  // The key scrolls back to the profile after a sign-in or sign-out.
  return (
    <Screen key={account?.userId} title="Account">
      <AccountNotice />
      <ProfileCard />
      <SubscriptionCard />
      <Section title="Your journal">
        {account && <SyncCard />}
        <JournalCard />
      </Section>
      <Section title="Units">
        <UnitsPicker />
      </Section>
      {account && (
        <View className="mt-2 gap-1">
          <SignOutButton />
          <TextButton
            label="Delete account"
            color="danger"
            onPress={() => router.push('/account/delete')}
          />
        </View>
      )}
    </Screen>
  );
}
