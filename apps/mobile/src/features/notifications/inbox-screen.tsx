import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SkeletonRows } from '@/components/skeleton';
import { NotificationCard } from './notification-card';
import { usePushPermission } from './push-permission';
import { PushPermissionCallout } from './push-permission-callout';
import { useMarkAllRead, useNotificationsQuery, useUnreadCount } from './queries';
import { useOpenNotification } from './use-open-notification';

export function InboxScreen(): ReactElement {
  const { role } = useCurrentUser();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const canPush = usePushPermission() === 'granted';

  return (
    <Screen
      title="Notifications"
      hidesBell
      query={query}
      scroll={false}
      headerRight={
        unreadCount > 0 && (
          <Button variant="link" label="Mark all read" requiresNetwork onPress={() => markAllRead.mutate()} />
        )
      }
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
        header={!canPush && <PushPermissionCallout />}
        skeleton={<SkeletonRows />}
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
