export const ROLES = ['candidate', 'recruiter'] as const;
export type Role = (typeof ROLES)[number];

/** In ascending order of what the plan allows. */
export const PLANS = ['free', 'premium', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

export const SIZE_BANDS = ['1-10', '11-50', '51-200', '200+'] as const;
export type SizeBand = (typeof SIZE_BANDS)[number];

export const JOB_TYPES = ['full-time', 'internship', 'contract'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const JOB_STATES = ['draft', 'open', 'closed'] as const;
export type JobState = (typeof JOB_STATES)[number];

export const REPORT_REASONS = ['asks_for_money', 'fake_company', 'misleading', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const APPLICATION_STATUSES = [
  'applied',
  'viewed',
  'shortlisted',
  'interview',
  'offered',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const TRACKS = ['java', 'react', 'devops', 'python', 'datascience'] as const;
export type Track = (typeof TRACKS)[number];

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const RANK_TRACKS = ['overall', ...TRACKS] as const;
export type RankTrack = (typeof RANK_TRACKS)[number];

export const TRAITS = ['teamwork', 'communication', 'adaptability', 'ownership', 'problemSolving'] as const;
export type Trait = (typeof TRAITS)[number];

export const ENROLLMENT_STATES = ['active', 'completed', 'dropped'] as const;
export type EnrollmentState = (typeof ENROLLMENT_STATES)[number];

export const PLAN_LIMIT_NAMES = [
  'applications',
  'testAttempts',
  'trainingWeeks',
  'openJobs',
  'candidateSearch',
] as const;
export type PlanLimitName = (typeof PLAN_LIMIT_NAMES)[number];

export const NOTIFICATION_TYPES = [
  'application_status',
  'interview_rescheduled',
  'job_deleted',
  'job_taken_down',
  'invitation',
  'new_applicants',
  'referral_qualified',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const PUSH_CATEGORIES = ['applicationUpdates', 'invitations', 'referrals', 'newApplicants'] as const;
export type PushCategory = (typeof PUSH_CATEGORIES)[number];

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const REFERRAL_STATES = ['pending', 'qualified'] as const;
export type ReferralState = (typeof REFERRAL_STATES)[number];
