import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SkeletonRows } from '@/components/skeleton';
import { useIsTextLarge } from '@/theme';
import { NotificationCard } from './notification-card';
import { usePushPermission } from './push-permission';
import { PushPermissionCallout } from './push-permission-callout';
import { useMarkAllRead, useNotificationsQuery, useUnreadCount } from './queries';
import { useOpenNotification } from './use-open-notification';

const SKELETON_CARD_COUNT = 5;

function MarkAllReadButton(): ReactElement {
  const markAllRead = useMarkAllRead();
  const props = { label: 'Mark all read', requiresNetwork: true, onPress: () => markAllRead.mutate() };
  return useIsTextLarge() ? (
    <IconButton icon="checkmark-done" color="primary" {...props} />
  ) : (
    <Button variant="link" {...props} />
  );
}

function InboxSkeleton(): ReactElement {
  return (
    <Column gap="md">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonRows key={index} count={1} />
      ))}
    </Column>
  );
}

export function InboxScreen(): ReactElement {
  const { role } = useCurrentUser();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const canPush = usePushPermission() === 'granted';

  return (
    <Screen
      title="Notifications"
      hidesBell
      query={query}
      scroll={false}
      headerRight={unreadCount > 0 && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
        header={!canPush && <PushPermissionCallout />}
        skeleton={<InboxSkeleton />}
        empty={
          <EmptyState
            icon="notifications-outline"
            badgeIcon="checkmark"
            title="Nothing new yet"
            message={
              role === 'recruiter'
                ? 'New applicants to your jobs will appear here, grouped by job.'
                : 'Replies from recruiters, invitations and referral rewards will appear here.'
            }
          />
        }
      />
    </Screen>
  );
}
