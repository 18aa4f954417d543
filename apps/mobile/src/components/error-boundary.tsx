import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { useTheme } from '@/theme';
import { EmptyState } from './empty-state';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollView style={{ backgroundColor: useTheme().colors.background }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        muted
        icon="construct-outline"
        badgeIcon="refresh"
        title="Something went wrong"
        message="Firstrung hit a problem it didn’t expect. Everything you saved is safe."
        action={{ label: 'Start again', onPress: () => resetErrorBoundary() }}
      />
    </ScrollView>
  );
}

export function ErrorBoundary({ onReset, children }: PropsWithChildren<{ onReset?: () => void }>): ReactElement {
  return (
    <ReactErrorBoundary FallbackComponent={ErrorFallback} onReset={onReset}>
      {children}
    </ReactErrorBoundary>
  );
}
