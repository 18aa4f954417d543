/** Every stable error code with its HTTP status. The app maps a code to the user's words. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  validation_failed: 400,
  link_expired: 400,
  invalid_login_code: 400,
  invalid_receipt: 400,
  receipt_for_other_role: 400,
  invalid_lab_completion: 400,

  unauthenticated: 401,

  account_suspended: 403,
  plan_limit_reached: 403,
  role_required: 403,

  not_found: 404,

  assessment_already_finished: 409,
  assessment_incomplete: 409,
  already_applied: 409,
  invalid_status_transition: 409,
  job_not_open: 409,
  job_taken_down: 409,
  invalid_job_state: 409,
  invitation_limit_reached: 409,
  invitee_already_applied: 409,
  company_required: 409,
  profile_incomplete: 409,
  receipt_already_used: 409,
  role_already_chosen: 409,
  test_closed: 409,
  test_not_submitted: 409,
  test_unavailable: 409,

  payload_too_large: 413,
  rate_limited: 429,
  lab_queue_full: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
