import type { ComponentType } from 'react';
import { SCREENS } from './screens';

/** `SCREENS` checks each component against its route's params, so the navigators need only the common type. */
export function getScreen(name: keyof typeof SCREENS): ComponentType {
  return SCREENS[name] as ComponentType;
}
