import { useQuery } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { AppContext, type AppContextValue } from '@/hooks/useAppContext';
import type { Services } from '@/lib/services/services';
import { createStores } from '@/lib/store/createStores';

import { ErrorScreen } from './ErrorScreen';
import { loadFonts } from './loadFonts';
import { routeContext } from './routeContext';

void SplashScreen.preventAutoHideAsync();

export interface AppProps {
  services: Services;
  /** The first route. The default is the link that opened the app, or Home. */
  initialPath?: string;
}

async function loadAppContext(services: Services): Promise<AppContextValue> {
  const [stores] = await Promise.all([createStores(services), loadFonts()]);
  return { services, stores };
}

/** Keeps the splash screen up until the fonts, session and settings have loaded. */
export function AppLauncher({
  services,
  initialPath,
}: AppProps): ReactElement | null {
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: () => loadAppContext(services),
    staleTime: 'static',
  });

  useEffect(() => {
    if (!launch.isPending) SplashScreen.hide();
  }, [launch.isPending]);

  if (launch.isPending) return null;
  if (launch.isError) return <ErrorScreen retry={launch.refetch} />;
  return (
    <AppContext value={launch.data}>
      <ExpoRoot context={routeContext} location={initialPath} />
    </AppContext>
  );
}
