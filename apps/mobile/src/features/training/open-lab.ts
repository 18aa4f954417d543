import type { Track, TrainingModuleDto } from '@/api/generated/api.schemas';
import { navigationRef, openPlans } from '@/navigation/navigation-ref';

export function openLab(track: Track, { week, locked }: TrainingModuleDto): void {
  if (locked) openPlans('trainingWeeks');
  else navigationRef.navigate('Lab', { track, week });
}
