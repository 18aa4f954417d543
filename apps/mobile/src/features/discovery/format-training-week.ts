import type { SkillTrainingWeekDto } from '@/api/generated/api.schemas';

export function formatTrainingWeek({ week, pathTitle }: SkillTrainingWeekDto): string {
  return `Learn it in week ${week} of ${pathTitle}`;
}
