import type { ReactElement } from 'react';
import type { TrainingModuleDto, TrainingPathDto } from '@/api/generated/api.schemas';
import { SegmentedProgress } from '@/components/progress';
import type { ColorName } from '@/theme';

export const WEEKS_PER_MONTH = 4;

const SEGMENT_COLORS = {
  card: { done: 'success', next: 'primary', remaining: 'surfaceMuted' },
  hero: { done: 'brandMint', next: 'onHero', remaining: 'heroRaised' },
} satisfies Record<string, Record<string, ColorName>>;

export function countDoneModules(modules: TrainingModuleDto[]): number {
  return modules.filter((module) => module.done).length;
}

export function formatProgress({ modules }: TrainingPathDto): string {
  return `${countDoneModules(modules)} of ${modules.length} weeks done`;
}

export function getNextModule({ modules, nextWeek }: TrainingPathDto): TrainingModuleDto | undefined {
  return modules.find((module) => module.week === nextWeek);
}

interface PathProgressProps {
  path: TrainingPathDto;
  surface?: keyof typeof SEGMENT_COLORS;
}

export function PathProgress({ path, surface = 'card' }: PathProgressProps): ReactElement {
  const colors = SEGMENT_COLORS[surface];
  const segments = path.modules.map(({ done, week }) => {
    if (done) return colors.done;
    return week === path.nextWeek ? colors.next : colors.remaining;
  });
  return <SegmentedProgress segments={segments} groupSize={WEEKS_PER_MONTH} label={formatProgress(path)} />;
}
