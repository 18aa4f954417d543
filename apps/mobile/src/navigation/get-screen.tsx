import { useRoute } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { TAB_ROUTES } from './routes';
import { SCREENS } from './screens';

function UnregisteredScreen(): ReactElement {
  const { name } = useRoute();
  return <Screen title={name} leading={name in TAB_ROUTES ? 'none' : 'back'} />;
}

/** `SCREENS` checks each component against its route's params, so the navigators need only the common type. */
export function getScreen(name: keyof typeof SCREENS): ComponentType {
  return (SCREENS[name] ?? UnregisteredScreen) as ComponentType;
}
