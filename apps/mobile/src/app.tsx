import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { Adapters } from '@/adapters/adapters';
import { useApiConnection } from '@/api/use-api-connection';
import { RootNavigator } from '@/navigation/root-navigator';
import { FONT_SOURCES } from '@/theme';
import { AppProviders } from './app-providers';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useApiConnection(adapters);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders adapters={adapters}>
      <RootNavigator />
    </AppProviders>
  );
}
