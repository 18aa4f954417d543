import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AdaptersContext, type Adapters } from '@/adapters/adapters';
import { queryClient } from '@/api/query-client';
import { ImageOriginContext } from '@/components/avatar';
import { ConfirmDialogHost } from '@/components/confirm-dialog';
import { ErrorBoundary } from '@/components/error-boundary';
import { ToastHost } from '@/components/toast-host';
import { ThemeProvider, useTheme } from '@/theme';

function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { scheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardProvider>
        {/* Cached data that a screen cannot render would otherwise crash it again after every reset. */}
        <ErrorBoundary onReset={() => queryClient.clear()}>{children}</ErrorBoundary>
        <ConfirmDialogHost />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function AppProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ImageOriginContext value={adapters.apiUrl}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <AppFrame>{children}</AppFrame>
          </ThemeProvider>
        </QueryClientProvider>
      </ImageOriginContext>
    </AdaptersContext>
  );
}
