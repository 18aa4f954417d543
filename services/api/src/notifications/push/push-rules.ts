import type { NotificationType, PushCategory, Role } from '../../common/enums.js';

/** The Settings toggles of each role. A muted category still reaches the inbox. */
export const PUSH_CATEGORIES_BY_ROLE: Record<Role, PushCategory[]> = {
  candidate: ['applicationUpdates', 'invitations', 'referrals'],
  recruiter: ['newApplicants'],
};

/** A type without a category cannot be muted. */
export const PUSH_CATEGORY_BY_TYPE: Record<NotificationType, PushCategory | null> = {
  application_status: 'applicationUpdates',
  interview_rescheduled: 'applicationUpdates',
  job_deleted: 'applicationUpdates',
  job_taken_down: null,
  invitation: 'invitations',
  new_applicants: 'newApplicants',
  referral_qualified: 'referrals',
};

/** A push that could not be sent within this time is dropped. */
export const PUSH_LIFETIME_HOURS = 24;
