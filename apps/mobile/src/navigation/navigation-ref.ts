import { createNavigationContainerRef } from '@react-navigation/native';
import type { PlanLimit } from '@/lib/errors';
import type { StackParams, TabParams } from './route-params';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes the screens above the tabs and selects one tab. */
export function openTab<Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]): void {
  // TypeScript cannot relate the generic `Name` to one member of the union of tabs.
  navigationRef.navigate('Tabs', { screen, params } as StackParams['Tabs'], { pop: true });
}

export function openPlans(limit?: PlanLimit): void {
  navigationRef.navigate('Plans', { limit });
}
