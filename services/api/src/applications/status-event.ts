import { addYears } from 'date-fns';
import { ValidationError } from '../common/errors/api-error.js';
import type { ApplicationEvent, Interview } from '../database/entities/application.entity.js';
import type { ChangeStatusDto, InterviewDto } from './dto/status-change.dto.js';

function createInterview({ startsAt, location, meetingUrl }: InterviewDto, now: Date): Interview {
  const start = new Date(startsAt);
  if (start <= now || start > addYears(now, 1)) {
    throw new ValidationError({ 'interview.startsAt': 'Choose a time in the future, within a year.' });
  }
  if (!location && !meetingUrl) {
    throw new ValidationError({ 'interview.location': 'Add an address or a meeting link.' });
  }
  return { startsAt: start.toISOString(), location: location || undefined, meetingUrl };
}

/** Returns the history entry for a requested change, or throws if the request's fields do not fit its status. */
export function createStatusEvent({ status, message, interview }: ChangeStatusDto, now: Date): ApplicationEvent {
  if (interview && status !== 'interview') {
    throw new ValidationError({ interview: 'Interview details can be sent only with an interview.' });
  }
  // The app signs every message with the company's name.
  if (message && status === 'withdrawn') {
    throw new ValidationError({ message: 'A withdrawal cannot carry a message.' });
  }
  return {
    status,
    at: now.toISOString(),
    message: message || undefined,
    interview: interview && createInterview(interview, now),
  };
}
