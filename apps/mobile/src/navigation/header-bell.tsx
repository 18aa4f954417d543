import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/icon-button';

export function HeaderBell(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="notifications-outline" label="Notifications" onPress={() => navigation.navigate('Inbox')} />;
}
