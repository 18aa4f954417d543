import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CurrentUserContext, useCurrentUserQuery } from '@/api/current-user';
import { useSessionStore } from '@/api/session-store';
import { QueryView } from '@/components/query-view';
import { HeaderBellContext } from '@/components/screen-header';
import { HeaderBell } from '@/features/notifications/header-bell';
import { spacing, useTheme } from '@/theme';
import { getStage } from './get-stage';
import { createLinkingOptions } from './linking';
import { navigationRef } from './navigation-ref';
import { getNavigationTheme } from './navigation-theme';
import type { Stage } from './routes';
import { SESSION_COMPONENTS } from './screens';
import { StackNavigator } from './stack-navigator';

function StageNavigator({ stage }: { stage: Stage }): ReactElement {
  const theme = useTheme();
  const [linking] = useState(createLinkingOptions);
  const [isReady, setIsReady] = useState(false);
  const isOnboarded = stage === 'candidate' || stage === 'recruiter';

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <HeaderBellContext value={isOnboarded ? <HeaderBell /> : null}>
        <StackNavigator stage={stage} />
      </HeaderBellContext>
      {isReady && isOnboarded && SESSION_COMPONENTS.map((Component, index) => <Component key={index} />)}
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const userQuery = useCurrentUserQuery();

  if (isSignedIn && !userQuery.data) {
    return (
      <SafeAreaView style={{ flex: 1, padding: spacing.lg }}>
        <QueryView query={userQuery} />
      </SafeAreaView>
    );
  }
  return (
    <CurrentUserContext value={userQuery.data}>
      <StageNavigator stage={getStage(userQuery.data)} />
    </CurrentUserContext>
  );
}
