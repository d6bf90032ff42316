import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount, useProfile } from '@/hooks/useSession';
import type { Account } from '@/lib/domain/user';

import { Avatar } from './Avatar';

function describeAccount(account: Account | null): {
  title: string;
  subtitle: string;
} {
  if (!account) {
    return {
      title: 'Fishing as a guest',
      subtitle:
        'Sign in to back up your journal. Everything you have logged comes with you.',
    };
  }
  return {
    title: account.displayName || 'Angler',
    subtitle: account.email ?? 'Signed in',
  };
}

export function ProfileCard(): ReactElement {
  const account = useAccount();
  const { role } = useProfile();
  const { title, subtitle } = describeAccount(account);

  return (
    <Card>
      <View className="h-28 overflow-hidden rounded-t-card bg-navy">
        <Image
          source={SCENE_ILLUSTRATIONS['home-hero']}
          accessibilityLabel=""
          contentFit="cover"
          contentPosition={{ top: '68%', left: '50%' }}
          style={{ flex: 1 }}
        />
      </View>
      <View className="-mt-9 gap-2 px-4 pb-4">
        <View className="flex-row flex-wrap items-end justify-between gap-2">
          <Avatar name={account && title} />
          {role === 'guide' && (
            <View>
              <Badge
                label="Verified guide"
                icon="check-decagram"
                tone="success"
              />
            </View>
          )}
        </View>
        <View className="gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="muted-foreground">
            {subtitle}
          </Text>
        </View>
        {!account && (
          <Button
            label="Sign in"
            className="mt-1"
            onPress={() => router.push('/welcome')}
          />
        )}
      </View>
    </Card>
  );
}
