import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { Adapters } from '@/adapters/adapters';
import { useApiConnection } from '@/api/use-api-connection';
import { AuthLinkHandler } from '@/features/auth/auth-link-handler';
import { RootNavigator } from '@/navigation/root-navigator';
import { FONT_SOURCES } from '@/theme';
import { AppProviders } from './app-providers';

void SplashScreen.preventAutoHideAsync();

/** `children` render above the screens, inside the app's providers. */
export function App({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>): ReactElement | null {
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
      {children}
      <AuthLinkHandler />
    </AppProviders>
  );
}
