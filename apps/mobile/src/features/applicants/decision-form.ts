import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import type { InterviewDto } from '@/api/generated/api.schemas';
import {
  changeApplicationStatusBodyInterviewLocationMax as MAX_LOCATION_LENGTH,
  changeApplicationStatusBodyMessageMax as MAX_MESSAGE_LENGTH,
} from '@/api/generated/limits/applications';
import type { Decision, DecisionChange } from './decisions';

const DEFAULT_INTERVIEW_HOUR = 11;

/** The field names are those of the request, so that the server's errors appear beside the fields. */
export const DECISION_SCHEMA = z
  .object({
    status: z.custom<Decision>(),
    message: z.string().trim().max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters.`),
    venueField: z.enum(['meetingUrl', 'location']),
    interview: z.object({ startsAt: z.string(), meetingUrl: z.string().trim(), location: z.string().trim() }),
  })
  .superRefine(({ status, venueField, interview }, context) => {
    if (status !== 'interview' || interview[venueField]) return;
    const message = venueField === 'meetingUrl' ? 'Add the link to the call.' : 'Add the address.';
    context.addIssue({ code: 'custom', path: ['interview', venueField], message });
  });

export type DecisionValues = z.infer<typeof DECISION_SCHEMA>;

export { MAX_LOCATION_LENGTH, MAX_MESSAGE_LENGTH };

/** Starts from `interview` when rescheduling, and otherwise from tomorrow morning. */
export function createDecisionValues(status: Decision, interview?: InterviewDto): DecisionValues {
  const defaultStart = setHours(startOfDay(addDays(new Date(), 1)), DEFAULT_INTERVIEW_HOUR);
  return {
    status,
    message: '',
    venueField: interview && !interview.meetingUrl ? 'location' : 'meetingUrl',
    interview: { startsAt: defaultStart.toISOString(), meetingUrl: '', location: '', ...interview },
  };
}

export function createStatusChange({ status, message, venueField, interview }: DecisionValues): DecisionChange {
  return {
    status,
    message: message || undefined,
    interview:
      status === 'interview' ? { startsAt: interview.startsAt, [venueField]: interview[venueField] } : undefined,
  };
}
