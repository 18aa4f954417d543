import { createNavigationContainerRef } from '@react-navigation/native';
import type { PlanLimit } from '@/lib/errors';
import type { StackParams, TabParams } from './route-params';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes the screens above the tabs and selects one tab. */
export function openTab(screen: keyof TabParams): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}

export function openPlans(limit?: PlanLimit): void {
  navigationRef.navigate('Plans', { limit });
}
