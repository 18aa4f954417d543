import type { JobSummaryDto, SkillTrainingWeekDto } from '@/api/generated/api.schemas';
import { formatDaysAgo } from '@/lib/format-date';
import { JOB_TYPE_LABELS, joinDetails } from '@/lib/labels';

/** "Full-time · 8 days ago" */
export function formatJobTerms({ type, publishedAt }: JobSummaryDto): string {
  return joinDetails(JOB_TYPE_LABELS[type], publishedAt && formatDaysAgo(publishedAt));
}

export function formatTrainingWeek({ week, pathTitle }: SkillTrainingWeekDto): string {
  return `Learn it in week ${week} of ${pathTitle}`;
}
