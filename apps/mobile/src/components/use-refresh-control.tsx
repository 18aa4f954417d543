import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOffline } from '@/lib/use-is-offline';
import { useTheme } from '@/theme';

/** Returns a pull-to-refresh control that spins only for a pull, never for a background refetch. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  // An offline refetch stays pending until the connection returns.
  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
