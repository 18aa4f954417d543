import { ApiError, NetworkError } from './errors';

const MESSAGES_BY_CODE: Record<string, string> = {
  assessment_already_finished: 'You’ve already finished the assessment.',
  assessment_incomplete: 'Answer every situation to see your result.',
  test_not_submitted: 'This test is still in progress. Continue it from Learn.',
  test_unavailable: 'This test isn’t ready yet. Try another one.',
  account_suspended: 'This account is suspended. Contact support for help.',
  invitation_limit_reached: 'You’ve sent all of today’s invitations. You can send more tomorrow.',
  invitee_already_applied: 'This candidate has already applied for that job.',
  job_taken_down: 'This job was taken down, so it can’t be changed or reopened.',
  already_applied: 'You’ve already applied for this job.',
  invalid_status_transition: 'This application has changed since you opened it. Here’s the latest.',
  job_not_open: 'This job is no longer taking applications.',
  profile_incomplete: 'Finish your profile before you apply.',
  invalid_lab_completion: 'That result has expired. Run the checks again.',
  invalid_receipt: 'That code or purchase isn’t valid. Check it and try again.',
  receipt_already_used: 'This was already used by another account.',
  receipt_for_other_role: 'This code is for a different kind of account.',
  link_expired: 'Link expired, request a new one',
  plan_limit_reached: 'You’ve reached the limit of your plan.',
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: 'You’ve been signed out. Sign in again to continue.',
  403: 'Your account doesn’t have access to this.',
  404: 'This is no longer available.',
  409: 'This has changed since you opened it. Check it and try again.',
  413: 'That’s too large to send. Try a smaller one.',
  429: 'Too many tries. Wait a moment and try again.',
};

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

/** Returns a sentence for the user. `error.message` is technical and is never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return 'Couldn’t reach Firstrung. Check your connection.';
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  return (
    MESSAGES_BY_CODE[error.code] ??
    Object.values(error.fieldErrors)[0] ??
    MESSAGES_BY_STATUS[error.statusCode] ??
    DEFAULT_MESSAGE
  );
}
