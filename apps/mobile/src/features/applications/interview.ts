import { format } from 'date-fns/format';
import type { ApplicationEventDto, InterviewDto } from '@/api/generated/api.schemas';
import { formatTime } from '@/lib/format-date';

/** Returns the interview of an application whose latest event arranged one. */
export function getCurrentInterview(history: ApplicationEventDto[]): InterviewDto | undefined {
  return history.at(-1)?.interview;
}

/** "Wed 13 Jan, 11:00 am", in the phone's time zone. */
export function formatInterviewStart({ startsAt }: InterviewDto): string {
  return `${format(startsAt, 'EEE d MMM')}, ${formatTime(startsAt)}`;
}
