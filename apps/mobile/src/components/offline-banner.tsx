import type { ReactElement } from 'react';
import { isTransientError } from '@/lib/errors';
import { formatTimeAgo } from '@/lib/format-date';
import { useIsOffline } from '@/lib/use-is-offline';
import { useNow } from '@/lib/use-now';
import { createStyles, radii, spacing } from '@/theme';
import { Icon } from './icon';
import { Row } from './layout';
import type { QueryState } from './query-view';
import { Text } from './text';

function LastUpdated({ time }: { time: number }): ReactElement {
  const now = useNow(30_000);
  return (
    <Text variant="caption" color="onHero">
      Last updated {formatTimeAgo(time, now).toLowerCase()}
    </Text>
  );
}

/** Shows while offline, and while `query` holds cached data that the server failed to refresh. */
export function OfflineBanner({ query }: { query?: QueryState }): ReactElement | null {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const updatedAt = query?.dataUpdatedAt ?? 0;
  const hasRefreshFailed = updatedAt > 0 && isTransientError(query?.error);
  if (!isOffline && !hasRefreshFailed) return null;

  return (
    <Row accessible role="status" aria-live="polite" wrap justify="space-between" style={styles.banner}>
      <Row>
        <Icon name={isOffline ? 'cloud-offline-outline' : 'warning-outline'} color="onHero" />
        <Text variant="label" color="onHero">
          {isOffline ? 'Offline' : 'Couldn’t refresh'}
        </Text>
      </Row>
      {updatedAt > 0 && <LastUpdated time={updatedAt} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    alignContent: 'center',
    minHeight: 44,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colors.heroStart,
  },
}));
