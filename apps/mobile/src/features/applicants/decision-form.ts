import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import type { InterviewDto } from '@/api/generated/api.schemas';
import { changeApplicationStatusBodyMessageMax as MAX_MESSAGE_LENGTH } from '@/api/generated/limits/applications';
import { ApiError } from '@/lib/errors';
import { createTextSchema } from '@/lib/text-schema';
import type { Decision, DecisionChange } from './decisions';

const DEFAULT_INTERVIEW_HOUR = 11;

export const DECISION_SCHEMA = z
  .object({
    status: z.custom<Decision>(),
    message: createTextSchema(MAX_MESSAGE_LENGTH),
    venueField: z.enum(['meetingUrl', 'location']),
    startsAt: z.string(),
    meetingUrl: z.string().trim(),
    location: z.string().trim(),
  })
  .superRefine(({ status, venueField, ...values }, context) => {
    if (status !== 'interview' || values[venueField]) return;
    const message = venueField === 'meetingUrl' ? 'Add the link to the call.' : 'Add the address.';
    context.addIssue({ code: 'custom', path: [venueField], message });
  });

export type DecisionValues = z.infer<typeof DECISION_SCHEMA>;

/** Starts from `interview` when rescheduling, and otherwise from tomorrow morning. */
export function createDecisionValues(status: Decision, interview?: InterviewDto): DecisionValues {
  const defaultStart = setHours(startOfDay(addDays(new Date(), 1)), DEFAULT_INTERVIEW_HOUR);
  return {
    status,
    message: '',
    venueField: interview && !interview.meetingUrl ? 'location' : 'meetingUrl',
    startsAt: defaultStart.toISOString(),
    meetingUrl: '',
    location: '',
    ...interview,
  };
}

export function createStatusChange({
  status,
  message,
  startsAt,
  venueField,
  ...venues
}: DecisionValues): DecisionChange {
  return {
    status,
    message: message || undefined,
    interview: status === 'interview' ? { startsAt, [venueField]: venues[venueField] } : undefined,
  };
}

/** Rethrows `error` with the request's field names ("interview.startsAt") replaced by the form's ("startsAt"). */
export function rethrowWithFormFields(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const { statusCode, code, message } = error;
  const fieldErrors = Object.entries(error.fieldErrors).map(([field, text]) => [field.replace('interview.', ''), text]);
  throw new ApiError({ statusCode, code, message, fieldErrors: Object.fromEntries(fieldErrors) });
}
