import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInNotice } from '@/components/auth/SignInNotice';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { WelcomeSteps } from '@/components/auth/WelcomeSteps';
import { Button } from '@/components/ui/Button';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { TextButton } from '@/components/ui/TextButton';
import { useIsOnline } from '@/hooks/useConnection';
import { useSignIn } from '@/hooks/useSignIn';
import { navigateBack } from '@/lib/navigation';

const PROVIDERS = [
  { id: 'apple', icon: 'apple', label: 'Continue with Apple' },
  { id: 'google', icon: 'google', label: 'Continue with Google' },
] as const;

export default function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { activeProviderId, failure, startSignIn, skipSignIn } =
    useSignIn(navigateBack);
  const noticeCause = isOnline ? failure : 'offline';
  const skipAction = { label: 'Skip for now', onPress: skipSignIn };

  return (
    <View className="flex-1 bg-navy" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: insets.bottom + 4,
        }}
      >
        <WelcomeHero />
        <View className="gap-5 px-5">
          <View className="min-h-[100px] justify-center">
            {noticeCause ? (
              <SignInNotice cause={noticeCause} />
            ) : (
              <WelcomeSteps />
            )}
          </View>
          <View className="gap-2.5">
            {PROVIDERS.map(({ id, icon, label }) => (
              <Button
                key={id}
                label={label}
                icon={icon}
                variant="white"
                isLoading={activeProviderId === id}
                isDisabled={
                  !isOnline ||
                  (activeProviderId !== null && activeProviderId !== id)
                }
                onPress={() => startSignIn(id)}
              />
            ))}
            {isOnline ? (
              <TextButton {...skipAction} color="white" />
            ) : (
              <Button {...skipAction} variant="accent" className="mb-2" />
            )}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
