import type { ComponentType } from 'react';
import { LabScreen } from '@/features/training/lab-screen';
import { PathDetailScreen } from '@/features/training/path-detail-screen';
import { TrainingCatalogScreen } from '@/features/training/training-catalog-screen';
import type { ScreenProps, StackParams, TabParams } from './route-params';

type Screens = { [Name in Exclude<keyof StackParams, 'Tabs'>]: ComponentType<ScreenProps<Name>> } & Record<
  keyof TabParams,
  ComponentType
>;

// prettier-ignore
export const SCREENS: Partial<Screens> = {
  TrainingCatalog: TrainingCatalogScreen,
  PathDetail: PathDetailScreen,
  Lab: LabScreen,
};

/** Mounted once while an onboarded user is signed in: socket listeners, queue synchronisation, push registration. */
// prettier-ignore
export const SESSION_COMPONENTS: ComponentType[] = [
];
