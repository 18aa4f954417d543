import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/icon-button';
import { useUnreadCount } from './queries';

export function HeaderBell(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
